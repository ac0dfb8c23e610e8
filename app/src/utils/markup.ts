interface Markup {
  readonly source: string;
}

type Part = string | number | false | Markup | readonly Markup[];

function sourceOf(part: Part): string {
  if (part === false) return '';
  if (typeof part !== 'object')
    return String(part).replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);
  return 'source' in part ? part.source : part.map(sourceOf).join('');
}

/** A template tag that escapes every value put into it, other than markup that it made itself. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  return {
    source: literals
      .map((literal, index) => literal + sourceOf(parts[index] ?? false))
      .join(''),
  };
}
