const CHARACTER_REFERENCES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Only the type is exported, so that `html` is the one way to create markup. */
class Html {
  private readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }

  toString(): string {
    return this.markup;
  }
}
export type { Html };

/** As in JSX, `null`, `undefined` and `false` render nothing. */
export type HtmlContent = Html | string | number | null | undefined | false | HtmlContent[];

/** A template tag that escapes every interpolated value, except the result of another `html`. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  const parts = literals.flatMap((literal, index) => [literal, serializeContent(values[index])]);
  return new Html(parts.join(''));
}

function serializeContent(content: HtmlContent): string {
  if (content instanceof Html) return content.toString();
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  if (content === null || content === undefined || content === false) return '';
  return String(content).replace(/[&<>"']/g, (character) => CHARACTER_REFERENCES[character] ?? '');
}
