import { screen } from '@testing-library/react-native';

import { createChildWithIncisor } from '../factories/seeds';
import { extractText, HTML_PREVIEW_TEST_ID } from '../fakes/htmlPreview.fake';
import { renderApp } from '../renderApp';
import type { DeviceOptions, TestDevice } from '../testDevice';
import { enterText, openTab, pressButton } from './controlActions';

/** Starts the app, by default with Plus and one lost tooth, and opens a section and its cover. */
export async function renderKeepsakes(
  section: 'Letters' | 'Certificates' | 'Book' | 'Cards',
  options: DeviceOptions = {},
): Promise<TestDevice> {
  const device = await renderApp({
    plan: 'lifetime',
    children: [createChildWithIncisor()],
    initialUrl: '/keepsakes',
    ...options,
  });
  await openTab(section);
  if (section === 'Letters' || section === 'Certificates') await pressButton('Open');
  return device;
}

export async function saveLetterText(body: string): Promise<void> {
  await pressButton('Edit the text');
  await enterText('Your letter', body);
  await pressButton('Save letter');
}

/** Returns the frontmost preview of a document. */
export function getPreview() {
  return screen.getAllByTestId(HTML_PREVIEW_TEST_ID, { includeHiddenElements: true }).at(-1);
}

/** Returns the markup of each page of the document that was last rendered to a PDF. */
export function getRenderedPages({ printer }: TestDevice): string[] {
  return (
    printer
      .getRenderedDocuments()
      .at(-1)
      ?.html.match(/<section[^]*?<\/section>/g) ?? []
  );
}

export function getRenderedPageTexts(device: TestDevice): string[] {
  return getRenderedPages(device).map(extractText);
}
