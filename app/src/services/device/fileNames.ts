const MAX_STEM_LENGTH = 80;

/**
 * One path segment that is also safe between the quotes of a multipart header. Apple's file
 * systems store ş as s plus a cedilla, so letters are composed first.
 */
export function safeFileName(name: string): string {
  const clean = name
    .normalize('NFC')
    // eslint-disable-next-line no-control-regex -- control characters are what it removes
    .replace(/[\u0000-\u001f"*/:<>?\\|]/g, '_')
    .replace(/^[.\s]+/, '');
  const extension = /\.\w{1,5}$/.exec(clean)?.[0] ?? '';
  const stem = Array.from(clean.slice(0, clean.length - extension.length));
  return (stem.slice(0, MAX_STEM_LENGTH).join('') || 'file') + extension;
}

export function pdfTitle(fileName: string): string {
  return safeFileName(`${fileName.replace(/\.pdf$/i, '')}.pdf`).slice(
    0,
    -'.pdf'.length,
  );
}
