import { html } from './html';

describe('html', () => {
  it('escapes every character that has a meaning in markup', () => {
    expect(String(html`${`<b a="1" b='2'>&`}`)).toBe(
      '&lt;b a=&quot;1&quot; b=&#39;2&#39;&gt;&amp;',
    );
  });

  it('escapes the text of a nested template exactly once', () => {
    const nested = html`<em>${'A & B'}</em>`;

    expect(String(html`<p>${nested}</p>`)).toBe('<p><em>A &amp; B</em></p>');
  });

  it('escapes the strings of an array', () => {
    expect(String(html`${['<', [html`<br />`, '>']]}`)).toBe('&lt;<br />&gt;');
  });

  it.each([null, undefined, false] as const)('renders nothing for %s', (value) => {
    expect(String(html`${value}`)).toBe('');
  });

  it('renders the number 0', () => {
    expect(String(html`${0}`)).toBe('0');
  });
});
