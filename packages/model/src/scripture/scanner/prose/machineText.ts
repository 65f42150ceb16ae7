import type { Scan } from '../Scan';
import { anchored, letters } from '../characters';

const runBefore = anchored('(?<=([^\\s[<>)"“«]{1,200}))');
const addressMark =
  /:\/\/|www\.|@|\\(?![(*_])|^[~.]*\/|\w\.[a-z]{2,4}\/|[?&]\w+=|[a-z\d]_$|\w\/\w+\/|^[\w+/=-]{24}/i;
const fileOrHostAt = anchored(
  '[\\w-]{0,40}(?:@\\w|\\.(?:jpe?g|png|gif|heic|svg|pdf|docx?|pptx?|xlsx?|odt|txt|md|csv|zip|' +
    'mp[34]|m4a|wav|mov|html?|php|com|org|net)\\b)',
  'i',
);
/** "Node.js 20" */
const dottedNameAt = anchored('(?<=[A-Za-z\\d][.-])[a-z]{1,3}(?![a-z])');
const codeBefore = anchored(`(?<=[\\d+/=]|[${letters}\\d][_.-]|[@$])`);
const codeAfter = anchored(`[+/_=-]?[${letters}=]|\\+\\d`);

/** Whether the stretch is part of a link, an email address, a file name or encoded data. */
export function isMachineText(scan: Scan, start: number, end: number): boolean {
  const { text, floor } = scan;
  if (fileOrHostAt(text, end)) return true;
  if (start === 0 || text[start - 1] === ' ') return false;
  if (dottedNameAt(text, start) && start - floor > 1) return true;
  const run = runBefore(text, start)?.[1] ?? '';
  // What is stuck to the last reference, as in "Mt 4:1/Lc 4:1", is as much prose as that was.
  return (floor === 0 || start - run.length > floor) && addressMark.test(run);
}

/** A name stuck to a bare number, as in "Ps23", is a code when more is stuck to either side. */
export function isWithinCode(text: string, start: number, end: number): boolean {
  return codeBefore(text, start) !== null || codeAfter(text, end) !== null;
}
