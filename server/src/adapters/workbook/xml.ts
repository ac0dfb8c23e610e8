import { StringDecoder } from 'node:string_decoder';
import { decode, Parser } from 'saxen';
import { BadFile } from './badFile';

export type Attributes = Record<string, string | undefined>;

/** Tag names come without their namespace prefix, which writers choose freely. */
export interface Visitor {
  open(tag: string, attributes: () => Attributes): void;
  text?(text: string): void;
  close?(tag: string): void;
  /** Once true, the rest of the document may be skipped. */
  readonly done?: boolean;
}

function localName(name: string): string {
  return name.length > 2 ? name.slice(name.indexOf(':') + 1) : name;
}

/**
 * A thread that meets its heap limit in one large allocation aborts the whole process. So no tag or
 * text may span a whole chunk, and nesting is bounded: no spreadsheet comes near either.
 */
const CHUNK_BYTES = 2 * 2 ** 20;
const DEEPEST = 100;

class Walker {
  private visitor: Visitor | undefined;
  private depth = 0;
  private tags = 0;

  private readonly parser: Parser = new Parser()
    .on('openTag', (tag, attributes) => {
      this.tags++;
      if (++this.depth > DEEPEST) throw new BadFile('workbook_too_complex');
      this.visitor?.open(localName(tag), attributes);
    })
    .on('text', text => this.visitor?.text?.(decode(text)))
    .on('cdata', text => this.visitor?.text?.(text))
    .on('closeTag', tag => {
      this.depth--;
      this.visitor?.close?.(localName(tag));
    })
    .on('warn', () => {
      throw new BadFile('file_damaged');
    });

  /** True if it reached the end, and can take another document. */
  walk(xml: Buffer, visitor: Visitor): boolean {
    this.visitor = visitor;
    const decoder = new StringDecoder();
    for (let at = 0; at < xml.length; at += CHUNK_BYTES) {
      if (visitor.done) return false;
      const chunk = xml.subarray(at, at + CHUNK_BYTES);
      this.tags = 0;
      this.parser.write(decoder.write(chunk));
      if (this.tags === 0 && chunk.length === CHUNK_BYTES)
        throw new BadFile('workbook_too_complex');
    }
    this.parser.end();
    this.visitor = undefined;
    return true;
  }
}

/** V8 drops a parser's compiled code along with the parser, so one is kept for the next document. */
let spare: Walker | undefined;

/** Throws if the document is not well-formed. */
export function walk(xml: Buffer, visitor: Visitor): void {
  const walker = spare ?? new Walker();
  spare = undefined;
  if (walker.walk(xml, visitor)) spare = walker;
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
