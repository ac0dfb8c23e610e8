import { pdfTitle } from './fileNames';
import type { HtmlDocument } from './types';

/** Stays until the next print or `clearFiles`: some browsers read it after `print()` has returned. */
let removeFrame: (() => void) | null = null;

export function removePrintFrame(): void {
  removeFrame?.();
  removeFrame = null;
}

/** Browsers suggest a title as the saved PDF's name: some the frame's, some the page's. */
function printTitled(view: Window, title: string): void {
  const pageTitle = document.title;
  view.document.title = title;
  document.title = title;
  try {
    view.print();
  } finally {
    document.title = pageTitle;
  }
}

export async function printDocument({
  html,
  fileName,
}: HtmlDocument): Promise<void> {
  removePrintFrame();
  const frame = document.createElement('iframe');
  // Without allow-scripts nothing in the page runs; the other two let this page call its print().
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.tabIndex = -1;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.srcdoc = html;
  await new Promise<void>(resolve => {
    frame.onload = () => resolve();
    removeFrame = () => {
      frame.remove();
      resolve();
    };
    document.body.append(frame);
  });
  // A removed frame has no window.
  if (frame.contentWindow) {
    printTitled(frame.contentWindow, pdfTitle(fileName));
  }
}

/** A browser's print dialog is also where it saves a PDF. */
export function sharePdf(page: HtmlDocument): Promise<void> {
  return printDocument(page);
}
