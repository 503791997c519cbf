import { html } from './html';

it('escapes a string in an element', () => {
  expect(html`<p>${'<3 <b>&amp;'}</p>`.markup).toBe('<p>&lt;3 &lt;b&gt;&amp;amp;</p>');
});

it('escapes a string in an attribute', () => {
  expect(html`<p title="${'" id="'}"></p>`.markup).toBe('<p title="&quot; id=&quot;"></p>');
});

it('escapes a string in a nested template once', () => {
  const items = ['&', '<'].map((text) => html`<b>${text}</b>`);

  expect(html`<p>${items}</p>`.markup).toBe('<p><b>&amp;</b><b>&lt;</b></p>');
});

it('renders null as nothing', () => {
  expect(html`<p>${null}</p>`.markup).toBe('<p></p>');
});
