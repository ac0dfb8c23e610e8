import { textCell } from '@exam-results/core/sheet';
import { walk } from './xml';

/** As much as a spreadsheet's cell holds. */
const LONGEST_TEXT = 32_767;

function joined(start = '', more: string): string {
  return start.length > LONGEST_TEXT ? start : start + more;
}

/**
 * Gathers a cell's value (`v`), or its text (`t`), which formatting can split into runs.
 * Pronunciation guides are not part of it.
 */
export class TextRuns {
  private value: string | undefined;
  private runs: string | undefined;
  private within = '';
  private inGuide = false;

  open(tag: string): void {
    this.within = this.inGuide ? '' : tag;
    if (tag === 'v') this.value = '';
    else if (tag === 'rPh') this.inGuide = true;
    else if (this.within === 't') this.runs ??= '';
  }

  text(text: string): void {
    if (this.within === 'v') this.value = joined(this.value, text);
    else if (this.within === 't') this.runs = joined(this.runs, text);
  }

  close(tag: string): void {
    if (tag === 'rPh') this.inGuide = false;
    this.within = '';
  }

  /** The text since the last call; undefined if there was no element for it. */
  take(): string | undefined {
    // Some writers store a cell's text both ways.
    const text = this.runs ?? this.value;
    this.runs = this.value = undefined;
    return text;
  }
}

/** Control characters are stored as escapes: a line break in a header is `_x000D_`. */
export function storedText(text: string): string | undefined {
  return textCell(
    text.replace(/_x([0-9a-f]{4})_/gi, (_, hex: string) =>
      String.fromCharCode(parseInt(hex, 16)),
    ),
  );
}

/** The texts that cells refer to by position. */
export function sharedStrings(xml: Buffer): (string | undefined)[] {
  const strings: (string | undefined)[] = [];
  const runs = new TextRuns();
  walk(xml, {
    open: tag => runs.open(tag),
    text: text => runs.text(text),
    close(tag) {
      runs.close(tag);
      if (tag !== 'si') return;
      const text = runs.take();
      strings.push(text ? storedText(text) : undefined);
    },
  });
  return strings;
}
