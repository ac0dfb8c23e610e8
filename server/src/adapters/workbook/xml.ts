import { decode, Parser } from 'saxen';
import { BadFile } from './bad-file';

export type Attributes = Record<string, string | undefined>;

/** Tag names come without their namespace prefix, which writers choose freely. */
export interface Visitor {
  open(tag: string, attributes: () => Attributes): void;
  text?(text: string): void;
  close?(tag: string): void;
  /** Once true, the rest of the document is skipped. */
  readonly done?: boolean;
}

export function localName(name: string): string {
  return name.length > 2 ? name.slice(name.indexOf(':') + 1) : name;
}

/** Throws if the document is not well-formed. */
export function walk(xml: Buffer, visitor: Visitor): void {
  const parser = new Parser();
  parser
    .on('openTag', (tag, attributes) =>
      visitor.open(localName(tag), attributes),
    )
    .on('text', text => visitor.text?.(decode(text)))
    .on('cdata', text => visitor.text?.(text))
    .on('closeTag', tag => {
      visitor.close?.(localName(tag));
      if (visitor.done) parser.stop();
    })
    .on('warn', () => {
      throw new BadFile('file_damaged');
    })
    .parse(xml.toString());
}

/** Calls back with each element's tag, its attributes by their local names, and its parent's tag. */
export function eachElement(
  xml: Buffer,
  visit: (tag: string, attributes: Attributes, parent?: string) => void,
): void {
  const path: string[] = [];
  walk(xml, {
    open(tag, attributes) {
      const named = Object.entries(attributes()).map(
        ([name, value]) => [localName(name), decode(value ?? '')] as const,
      );
      visit(tag, Object.fromEntries(named), path.at(-1));
      path.push(tag);
    },
    close: () => path.pop(),
  });
}
