import { unixLines } from '../files/EntryText';
import { trimLines } from './cutText';
import { withTimesSigns } from './withTimesSigns';

/** What someone typed into a plain field of another app, as the body of a note. */
export function typedText(text: string): string {
  return withTimesSigns(trimLines(unixLines(text)));
}
