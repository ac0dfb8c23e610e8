import {
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
  type KeepLocalCopyResponse,
} from '@react-native-documents/picker';
import { clearFiles } from '../files';
import { discardWorkbook, pickWorkbook } from '../workbookPicker';
import {
  CACHE,
  allFiles,
  blobUtil,
  gate,
  putFile,
  resetPhone,
  settle,
} from './fakePhone';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { xlsx: 'xlsx-type' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const URI = 'content://downloads/7';
const COPY = `${CACHE}/0b9f3c1e-7a52-4c0d-9d11-5e6f7a8b9c0d/workbook.xlsx`;

function chosen(
  name: string | null,
  size: number | null,
): [DocumentPickerResponse] {
  return [{ uri: URI, name, size } as DocumentPickerResponse];
}

async function copy(): Promise<KeepLocalCopyResponse> {
  putFile(COPY);
  return [
    {
      status: 'success',
      sourceUri: URI,
      localUri: `file://${encodeURI(COPY)}`,
    },
  ];
}

beforeEach(() => {
  jest.resetAllMocks();
  resetPhone('android');
  jest
    .mocked(pick)
    .mockResolvedValue(chosen('Şubat denemesi.xlsx'.normalize('NFD'), 900));
  jest.mocked(keepLocalCopy).mockImplementation(copy);
});

test('a picked workbook is copied to the cache and keeps its Turkish name', async () => {
  expect(await pickWorkbook()).toEqual({
    name: 'Şubat denemesi.xlsx',
    size: 900,
    source: COPY,
  });
  expect(pick).toHaveBeenCalledWith({ type: ['xlsx-type'], mode: 'import' });
  expect(keepLocalCopy).toHaveBeenCalledWith({
    files: [{ uri: URI, fileName: 'workbook.xlsx' }],
    destination: 'cachesDirectory',
  });
});

test('a provider may give no name and no size', async () => {
  jest.mocked(pick).mockResolvedValue(chosen(null, null));
  expect(await pickWorkbook()).toMatchObject({
    name: 'workbook.xlsx',
    size: null,
  });
});

test('cancelling gives null, and any other failure rejects', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await pickWorkbook()).toBeNull();

  jest.mocked(pick).mockRejectedValueOnce({ code: 'NULL_PRESENTER' });
  await expect(pickWorkbook()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('a failed copy rejects, though the library resolves', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'error', sourceUri: URI, copyError: 'No space left' },
    ]);
  await expect(pickWorkbook()).rejects.toThrow('No space left');
});

test("discarding removes the copy's folder, and can be repeated", async () => {
  const file = await pickWorkbook();
  if (!file) {
    throw new Error('Nothing was picked.');
  }
  await discardWorkbook(file);
  await discardWorkbook(file);
  expect(await blobUtil.fs.ls(CACHE)).toEqual([]);
});

test('a pick that ends after a clearing leaves nothing', async () => {
  const { opened, open } = gate();
  jest.mocked(keepLocalCopy).mockImplementation(() => opened.then(copy));
  const picking = pickWorkbook();
  await settle();
  await clearFiles('picked');
  open();

  expect(await picking).toBeNull();
  expect(allFiles()).toEqual([]);
});

test('clearing what the app made spares a pick, during it and after it', async () => {
  const picking = pickWorkbook();
  await clearFiles('made');
  expect(await picking).toMatchObject({ source: COPY });

  await clearFiles('made');
  expect(allFiles()).toEqual([COPY]);
});
