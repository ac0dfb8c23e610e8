import { clearFiles } from '../files';
import {
  CACHE,
  TMP,
  allFiles,
  blobUtil,
  putFile,
  resetPhone,
} from './fakePhone';

/** Two that the app made, then two from a picked workbook. */
const LEFTOVERS = {
  android: [
    `${CACHE}/outbox/1-1/Plan.pdf`,
    `${CACHE}/draft123.pdf`,
    `${CACHE}/0b9f3c1e-7a52-4c0d-9d11-5e6f7a8b9c0d/workbook.xlsx`,
    `${CACHE}/rnfb-form-tmp456`,
  ],
  ios: [
    `${CACHE}/outbox/1-1/Şablon.xlsx`,
    `${TMP}/draft.pdf`,
    `${CACHE}/0B9F3C1E-7A52-4C0D-9D11-5E6F7A8B9C0D/workbook.xlsx`,
    `${TMP}/app.examresults-Inbox/Deneme.xlsx`,
  ],
};

afterEach(() => jest.restoreAllMocks());

test.each(['android', 'ios'] as const)(
  "on %s, an earlier run's files go kind by kind and the system's stay",
  async os => {
    resetPhone(os);
    const systemFile = `${CACHE}/WebView/index`;
    [...LEFTOVERS[os], systemFile].forEach(path => putFile(path));

    await Promise.all([clearFiles('made'), clearFiles('made')]);
    expect(allFiles()).toEqual([...LEFTOVERS[os].slice(2), systemFile]);

    await clearFiles('picked');
    expect(allFiles()).toEqual([systemFile]);
  },
);

test('a file that cannot be removed is reported, and the others still go', async () => {
  resetPhone('android');
  LEFTOVERS.android.forEach(path => putFile(path));
  jest.spyOn(blobUtil.fs, 'unlink').mockRejectedValueOnce(new Error('locked'));

  await expect(clearFiles('made')).rejects.toThrow('locked');
  expect(allFiles()).toHaveLength(LEFTOVERS.android.length - 1);
});
