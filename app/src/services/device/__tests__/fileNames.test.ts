import { pdfTitle, safeFileName } from '../fileNames';

test.each([
  ['ÇĞİÖŞÜ çğıöşü.xlsx', 'ÇĞİÖŞÜ çğıöşü.xlsx'],
  ['12/A "son"\r\n.xlsx', '12_A _son___.xlsx'],
  ['../up.xlsx', '_up.xlsx'],
  ['', 'file'],
  [`${'ş'.repeat(300)}.xlsx`, `${'ş'.repeat(80)}.xlsx`],
])('%j is one safe name', (name, expected) => {
  expect(safeFileName(name)).toBe(expected);
});

test.each([
  ['Plan', 'Plan'],
  ['Plan.PDF', 'Plan'],
  ['Plan 17.10.2026', 'Plan 17.10.2026'],
])('the title of %j is %j', (name, expected) => {
  expect(pdfTitle(name)).toBe(expected);
});
