// Bear closes a tag of several words with a second mark.
const hashtag = /(?:^|\s)#(?:([^\s#][^#\n]{0,37} [^\s#]{1,30})#(?=\s|$)|([\p{L}\p{M}\p{N}_/-]+))/gu;
const html = /<!--[^]*?(?:-->|$)|<(style|script)[\s>][^]*?(?:<\/\1>|$)|<[a-z]\w* [\w-]+=[^<>]*>/gi;
/** "Sermon #3" and "#1-4" are numbers. `#ccc` and `#1d3557` are colours, but `#dad` is a word. */
const noTag = /^(?:[\d_/-]+|([a-f])\1\1(?:\1{3})?|(?=\D*\d)[\da-f]{6})$/i;

export function hashtagsIn(prose: string): string[] {
  return [...prose.replace(html, ' ').matchAll(hashtag)]
    .map(([, phrase, word = '']) => phrase ?? word)
    .filter((tag) => !noTag.test(tag));
}
