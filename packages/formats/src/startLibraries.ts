import { Document } from 'yaml';
import { textChecksum } from './notes/fingerprint';

/** A library starts when it is first used. All in the first note's step, they would stall the screen. */
export async function startLibraries(pace?: () => Promise<void> | void): Promise<void> {
  new Document();
  await pace?.();
  textChecksum({ title: '', body: '' });
  await pace?.();
}
