import { posix } from 'node:path';
import { textCell, type Sheet } from '@exam-results/core/sheet';
import type { Parts } from './archive';
import { BadFile } from './badFile';
import { sharedStrings } from './strings';
import { disguisingStyles } from './styles';
import { readWorksheet, type Book } from './worksheet';
import { eachElement } from './xml';

interface Link {
  id: string;
  /** The last word of the relationship's type, which is the same in strict and transitional files. */
  kind: string;
  path: string;
}

const MOST_LINKS = 5000;

function partAt(parts: Parts, path: string): Buffer {
  const part = parts.get(path);
  if (!part) throw new BadFile('file_damaged');
  return part;
}

/** The parts that this one refers to. The archive itself has the empty path. */
function linksOf(parts: Parts, path: string): Link[] {
  const { dir, base } = posix.parse(path);
  const links: Link[] = [];
  eachElement(
    partAt(parts, posix.join(dir, '_rels', `${base}.rels`)),
    (tag, { Id = '', Type = '', Target = '' }) => {
      if (tag !== 'Relationship') return;
      if (links.length >= MOST_LINKS) throw new BadFile('workbook_too_complex');
      const target = posix.resolve('/', dir, Target.replaceAll('\\', '/'));
      links.push({
        id: Id,
        kind: posix.basename(Type),
        path: target.slice(1).toLowerCase(),
      });
    },
  );
  return links;
}

/** Every worksheet, hidden ones too. Each is parsed only when it is asked for. */
export function* sheetsIn(parts: Parts): Generator<Sheet> {
  const main = linksOf(parts, '').find(link => link.kind === 'officeDocument');
  if (!main) throw new BadFile('file_damaged');
  const links = linksOf(parts, main.path);
  const linked = (kind: string): Buffer | undefined =>
    parts.get(links.find(link => link.kind === kind)?.path ?? '');
  const strings = linked('sharedStrings');
  const styles = linked('styles');
  const book: Book = {
    strings: strings?.length ? sharedStrings(strings) : [],
    disguisingStyles: styles?.length ? disguisingStyles(styles) : new Set(),
    calculatesOnLoad: false,
  };

  const names = new Map<string, string>();
  eachElement(partAt(parts, main.path), (tag, attributes) => {
    const { id, name = '', fullCalcOnLoad } = attributes;
    if (tag === 'sheet' && id) names.set(id, textCell(name) ?? '-');
    if (fullCalcOnLoad === '1' || fullCalcOnLoad === 'true')
      book.calculatesOnLoad = true;
  });
  if (names.size === 0) throw new BadFile('file_damaged');

  const linksById = new Map(links.map(link => [link.id, link]));
  for (const [id, name] of names) {
    const link = linksById.get(id);
    if (!link) throw new BadFile('file_damaged');
    if (link.kind === 'worksheet')
      yield readWorksheet(name, partAt(parts, link.path), book);
  }
}
