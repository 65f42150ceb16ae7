// The words that a spelled-out reference is made of, as pattern alternatives in three languages.

export const chapterWord = 'chapters?|chaps?|chpt|chs?|cap[ií]tulos?|caps?|capt';
export const verseWord = 'verses?|vers[ií]culos?|versos?|vers|ver|vss?|vvs?|v';
export const andWord = 'and|or|ou|e|y|o|&|\\+';
export const rangeWord = 'through|thru|to|until|till|hasta(?: el)?|at[ée](?: [oa]o?)?|ao|al|à|a';
export const fromWord =
  'from|desde(?: el| o)?|a partir (?:del|do)|starting at|del|dos?|nos?|en el|el|at';
export const ofWord = 'of|in|de|del|do|da|em|en';

/** Between an ordinal and its book: "1ª carta de São Paulo aos Coríntios". */
export const titleWord =
  'letter|epistle|book|gospel|prophet|according|of|to|the|saint|st\\.?|paul|' +
  'carta|ep[ií]stola|li[vb]ro|evangel[hi]o|profeta|seg[uú]n(?:do)?|ap[oó]stolo?|' +
  'de|del|d[oa]s?|aos?|a|l[oa]s|s[aã]o|san|s\\.|paulo|pablo';

const suffix = '\\.?[ªº°]|st|nd|rd|\\.?(?:er[ao]?|r[ao]|d[ao])|a|o';

/** Three groups, one for each of first, second and third. */
export const ordinal = [
  `(1(?:${suffix})?|i|first|primeir[ao]|primer[ao]?)`,
  `(2(?:${suffix})?|ii|second|segund[ao])`,
  `(3(?:${suffix})?|iii|third|terceir[ao]|tercer[ao]?)`,
].join('|');
