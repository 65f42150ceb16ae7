import { anchored, dashes, someSpace, space, wordEnd } from '../characters';

const until = `${someSpace}(?:[${dashes}]|to|until|a|às|até)${someSpace}`;
// "3-4pm" and "9:30 to 11 am" are times, but "Psalm 23 - 7pm" is a passage and a time.
const endOfRange = `(?:(?:[${dashes}]|(?<=[:.]\\d[05])${until})\\d\\d?(?:[:.h]\\d\\d)?)?`;
const clockSuffix = "a\\.? ?m(?! I\\b)|p\\.? ?m|h(?:rs?|s|oras?)?|o['’]clock";
const partOfDay =
  'd[ae] (?:la )?(?:manh[aã]|ma[nñ]ana|tarde|noite|noche)|in the (?:morning|afternoon|evening)';

/** What only a time has: "pm", "h", or seconds. */
export const clockSuffixAt = anchored(
  `${endOfRange}${someSpace}(?:${clockSuffix})${wordEnd}|:\\d\\d(?!\\d|:)`,
  'i',
);

/** What a time often has, and a passage may: "Read Psalm 5 in the morning". */
export const timeOfDayAt = anchored(
  `${endOfRange}${space}(?:${partOfDay}|sharp|en punto|em ponto|[ECMP][SD]T|GMT|UTC)${wordEnd}`,
  'i',
);
