import { constants, crc32, inflateRawSync } from 'node:zlib';
import { WORKBOOK_LIMITS } from '@exam-results/core/constants';
import { fromBufferPromise, type Entry } from 'yauzl';
import { BadFile } from './badFile';

/** A workbook's files by their path, in small letters. */
export type Parts = ReadonlyMap<string, Buffer>;

const MOST_PARTS = 2000;
const STORED = 0;
const MB = 2 ** 20;

/**
 * Each part is inflated into one block. The C allocator keeps freed blocks of up to 32 MB for
 * itself, so a large part gets a larger one: it goes back to the system, and unused pages cost nothing.
 */
function blockFor(declared: number): number {
  return declared > 3 * MB ? 33 * MB : declared + constants.Z_DEFAULT_CHUNK;
}

/** Stops at `room` bytes, whatever size the archive declares. */
function inflate(packed: Buffer, declared: number, room: number): Buffer {
  try {
    return inflateRawSync(packed, {
      maxOutputLength: room + 1,
      chunkSize: blockFor(declared),
    });
  } catch (error) {
    throw error instanceof RangeError
      ? new BadFile('unpacked_too_large')
      : error;
  }
}

export async function unpack(file: Buffer): Promise<Parts> {
  const zip = await fromBufferPromise(file);
  const parts = new Map<string, Buffer>();
  let room: number = WORKBOOK_LIMITS.unpackedBytes;
  for await (const entry of zip.eachEntry() as AsyncIterable<Entry>) {
    if (zip.entriesRead > MOST_PARTS) throw new BadFile('workbook_too_complex');
    if (entry.isEncrypted()) throw new BadFile('file_encrypted');
    const { fileDataStart: start } = await zip.readLocalFileHeaderPromise(
      entry,
      { minimal: true },
    );
    const packed = file.subarray(start, start + entry.compressedSize);
    const part =
      entry.compressionMethod === STORED || packed.length === 0
        ? packed
        : inflate(packed, entry.uncompressedSize, room);
    room -= part.length;
    if (room < 0) throw new BadFile('unpacked_too_large');
    if (crc32(part) !== entry.crc32) throw new BadFile('file_damaged');
    parts.set(entry.fileName.toLowerCase(), part);
  }
  return parts;
}
