import { render, screen } from '@testing-library/react-native';

import { PhoneHtmlPreview } from './HtmlPreview';

jest.mock('react-native-webview', () => ({
  __esModule: true,
  default: jest.requireActual<typeof import('react-native')>('react-native').View,
}));

function renderWebView() {
  render(<PhoneHtmlPreview html="<p></p>" accessibilityLabel="Preview" isInteractive />);
  return screen.findByLabelText('Preview');
}

it('runs no script', async () => {
  expect(await renderWebView()).toHaveProp('javaScriptEnabled', false);
});

it.each([
  ['about:blank', true],
  ['https://example.com/', false],
])('answers a request to load %s with %s', async (url, expectedAnswer) => {
  const { props } = await renderWebView();
  const shouldLoad = props.onShouldStartLoadWithRequest as (request: { url: string }) => boolean;

  expect(shouldLoad({ url })).toBe(expectedAnswer);
});
