import { crc32 } from '@exodus/bytes/crc.js';
import { Inflate, inflateSync } from 'fflate';
import { importLimits } from '../importLimits';
import { Unreadable } from '../Skip';
import type { Entry, ImportFile, ZipRoom } from './ImportFile';
import { viewOf, zipDirectory, type ZipRecord } from './zipDirectory';

const methods = { stored: 0, deflated: 8 };
/** Deflate expands up to a thousandfold, so this bounds what one step can produce. */
const stepBytes = 16 * 1024;
const windowBytes = 256 * 1024;

export function isZip(head: Uint8Array): boolean {
  return head[0] === 0x50 && head[1] === 0x4b && (head[2] === 3 || head[2] === 5);
}

/** Nothing is unpacked until an entry's chunks are asked for. */
export async function zipEntries(
  zip: ImportFile,
  pace: () => Promise<void>,
  room: ZipRoom = { bytes: Math.max(importLimits.zipBytes, zip.size * importLimits.zipRatio) },
): Promise<Entry[]> {
  const file = readingAhead(zip);
  const entries: Entry[] = [];
  for await (const record of zipDirectory(file)) {
    const { path, size, modifiedAt, crc } = record;
    room.bytes -= Math.max(size, record.packedSize);
    if (room.bytes < 0) throw new Unreadable('zip-bomb');
    if (record.locked) throw new Unreadable('locked-zip');
    if (!path.endsWith('/')) {
      const chunks = () => unpack(file, record);
      entries.push({ path, size, modifiedAt, zipped: true, crc, room, chunks });
    }
    await pace();
  }
  return entries;
}

async function* unpack(file: ImportFile, record: ZipRecord): AsyncGenerator<Uint8Array> {
  const header = await viewOf(file, record.headerOffset, 30);
  const start = record.headerOffset + 30 + header.getUint16(26, true) + header.getUint16(28, true);
  const expand = expanderFor(record);
  let unpacked = 0;
  for (let done = 0; done < record.packedSize; done += stepBytes) {
    const last = done + stepBytes >= record.packedSize;
    const packed = await file.read(start + done, Math.min(stepBytes, record.packedSize - done));
    const chunk = expand(packed, last);
    unpacked += chunk.length;
    // The limits were checked against the sizes that the zip declares.
    if (unpacked > record.size) throw new Unreadable('zip-bomb');
    const corrupt = last && done === 0 && crc32(chunk) !== record.crc;
    if (corrupt || (last && unpacked < record.size)) throw new Unreadable('damaged');
    yield chunk;
  }
}

type Expander = (packed: Uint8Array, last: boolean) => Uint8Array;

function expanderFor({ method, size, packedSize }: ZipRecord): Expander {
  if (method === methods.stored) return (packed) => packed;
  if (method !== methods.deflated) throw new Unreadable('locked-zip');
  // A stream sets up buffers that cost more than a whole note. The spare byte shows a false size.
  const inflate: Expander =
    packedSize <= stepBytes && size <= windowBytes
      ? (packed) => inflateSync(packed, { out: new Uint8Array(size + 1) })
      : inflateInSteps();
  return (packed, last) => {
    try {
      return inflate(packed, last);
    } catch {
      throw new Unreadable('damaged');
    }
  };
}

function inflateInSteps(): Expander {
  let output: Uint8Array;
  const stream = new Inflate((chunk) => (output = chunk));
  return (packed, last) => {
    stream.push(packed, last);
    return output;
  };
}

/** A zip of notes is thousands of tiny reads in a row, and each trip to the device is slow. */
function readingAhead(file: ImportFile): ImportFile {
  let start = 0;
  let window: Uint8Array = new Uint8Array();
  return {
    ...file,
    async read(offset, length) {
      if (offset < start || offset + length > start + window.length) {
        window = await file.read(offset, Math.max(length, windowBytes));
        start = offset;
      }
      return window.subarray(offset - start, offset - start + length);
    },
  };
}
