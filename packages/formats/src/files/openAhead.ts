import { looseEntry, type Entry } from './ImportFile';

const ahead = { files: 16, bytesEach: 500_000 };

/** The same entries, with the next few small files already on their way from the device. */
export function* openAhead(entries: readonly Entry[]): Generator<[listed: Entry, opened: Entry]> {
  const coming: [Entry, Entry][] = [];
  for (const entry of entries) {
    if (coming.push([entry, opened(entry)]) > ahead.files) yield coming.shift()!;
  }
  yield* coming;
}

function opened(entry: Entry): Entry {
  const { file } = entry;
  if (!file || file.size > ahead.bytesEach) return entry;
  const whole = file.read(0, file.size);
  // A failure is met by the file's reader, if its turn comes.
  whole.catch(() => {});
  const read = async (offset: number, length: number) =>
    (await whole).subarray(offset, offset + length);
  return looseEntry({ ...file, read });
}
