import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { importLimits } from '../importLimits';
import { Unreadable } from '../Skip';
import type { ImportFile } from './ImportFile';

export interface ZipRecord {
  path: string;
  locked: boolean;
  method: number;
  modifiedAt: number | undefined;
  crc: number;
  size: number;
  packedSize: number;
  headerOffset: number;
}

const signatures = { end: 0x06054b50, end64Locator: 0x07064b50, record: 0x02014b50 };
const seeZip64 = 0xffffffff;

export async function viewOf(file: ImportFile, at: number, length: number): Promise<DataView> {
  const bytes = at >= 0 && at + length <= file.size ? await file.read(at, length) : undefined;
  if (bytes?.length !== length) throw new Unreadable('damaged');
  return new DataView(bytes.buffer, bytes.byteOffset, length);
}

/**
 * The index at the end of a zip. fflate reads it only from a zip held whole in memory, and its
 * streaming reader finds the end of a file by searching for a signature, which a large Takeout
 * holds by chance and an attached Word document always does.
 */
export async function* zipDirectory(file: ImportFile): AsyncGenerator<ZipRecord> {
  const { count, offset } = await findDirectory(file);
  if (count > importLimits.zipEntries) throw new Unreadable('too-much');

  for (let index = 0, at = offset; index < count; index++) {
    const fixed = await viewOf(file, at, 46);
    if (fixed.getUint32(0, true) !== signatures.record) throw new Unreadable('damaged');
    const short = (position: number) => fixed.getUint16(position, true);
    const [nameLength, extraLength] = [short(28), short(30)];
    const name = legacyHookDecode(await file.read(at + 46, nameLength));
    const wide = zip64Values(await viewOf(file, at + 46 + nameLength, extraLength));
    const [size = 0, packedSize = 0, headerOffset = 0] = [24, 20, 42]
      .map((position) => fixed.getUint32(position, true))
      .map((value) => (value === seeZip64 ? (wide.shift() ?? value) : value));
    yield {
      path: name.replaceAll('\\', '/').normalize('NFC'),
      locked: (short(8) & 1) === 1,
      method: short(10),
      modifiedAt: dosTime(short(14), short(12)),
      crc: fixed.getUint32(16, true),
      size,
      packedSize,
      headerOffset,
    };
    at += 46 + nameLength + extraLength + short(32);
  }
}

async function findDirectory(file: ImportFile): Promise<{ count: number; offset: number }> {
  const tailLength = Math.min(file.size, 20 + 22 + 0xffff);
  const tail = await viewOf(file, file.size - tailLength, tailLength);
  let end = tailLength - 22;
  while (end >= 0 && tail.getUint32(end, true) !== signatures.end) end--;
  if (end < 0) throw new Unreadable('damaged');
  if (end < 20 || tail.getUint32(end - 20, true) !== signatures.end64Locator) {
    return { count: tail.getUint16(end + 10, true), offset: tail.getUint32(end + 16, true) };
  }
  const end64 = await viewOf(file, uint64(tail, end - 12), 56);
  return { count: uint64(end64, 32), offset: uint64(end64, 48) };
}

function zip64Values(extra: DataView): number[] {
  for (let at = 0; at + 4 <= extra.byteLength; at += 4 + extra.getUint16(at + 2, true)) {
    if (extra.getUint16(at, true) !== 1) continue;
    const length = Math.min(extra.getUint16(at + 2, true), extra.byteLength - at - 4) >> 3;
    return Array.from({ length }, (_, index) => uint64(extra, at + 4 + index * 8));
  }
  return [];
}

function uint64(view: DataView, at: number): number {
  return view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;
}

/** Tools that keep no dates write 1980. */
function dosTime(date: number, time: number): number | undefined {
  if (date >> 9 === 0) return undefined;
  const [year, month, day] = [1980 + (date >> 9), ((date >> 5) & 15) - 1, date & 31];
  return new Date(year, month, day, time >> 11, (time >> 5) & 63, (time & 31) * 2).getTime();
}
