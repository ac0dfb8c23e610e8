import type { ExamType } from '@exam-results/core/rules';
import {
  readSheets,
  refusal,
  type SheetOutcome,
} from '@exam-results/core/sheet';
import { unpack } from './archive';
import { BadFile } from './badFile';
import { otherKindOf } from './fileKind';
import { sheetsIn } from './sheets';

/** Blocks its thread while it parses, so the server calls it only in a worker. */
export async function readWorkbook(
  file: Buffer,
  type: ExamType,
): Promise<SheetOutcome> {
  const otherKind = otherKindOf(file);
  if (otherKind) return refusal(otherKind);
  try {
    return readSheets(sheetsIn(await unpack(file)), type);
  } catch (error) {
    // A parser's own message can quote the file, so it goes no further.
    return refusal(error instanceof BadFile ? error.code : 'file_damaged');
  }
}
