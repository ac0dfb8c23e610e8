import { textCell } from '@exam-results/core/sheet';
import { walk } from './xml';

/** Gathers a value's text, which formatting can split into runs. Pronunciation guides are not part of it. */
export class TextRuns {
  private gathered: string | undefined;
  private inText = false;
  private inGuide = false;

  open(tag: string): void {
    if (tag === 'rPh') this.inGuide = true;
    this.inText = (tag === 'v' || tag === 't') && !this.inGuide;
    if (this.inText) this.gathered ??= '';
  }

  text(text: string): void {
    if (this.inText) this.gathered += text;
  }

  close(tag: string): void {
    if (tag === 'rPh') this.inGuide = false;
    this.inText = false;
  }

  /** The text since the last call; undefined if there was no element for it. */
  take(): string | undefined {
    const text = this.gathered;
    this.gathered = undefined;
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
