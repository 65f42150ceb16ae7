import { emphases, prefixOf, readLineAt, textOf, type Letter } from './readLine';

const longestPair = 300;
const pair =
  /(?:^|[\s("“‘«¿¡—])((\*{1,3}|_{1,3}|~~|==|`)[^\s*_~=`](?:(?!\2).)*\2|\[[^\]]+\]\(\S+\))$/;

/** The line's new prefix, when what was typed after `from` completes a marker such as `- `. */
export function typedMarker(
  prefix: string,
  typed: string,
  from: number,
): { prefix: string; length: number } | undefined {
  const marker = /^ *(?:\[ \]|\S+) /.exec(typed)?.[0];
  if (!marker || marker.length <= from) return undefined;
  const line = prefix + marker.replace(/\[ ?\]/, /[-*+] $/.test(prefix) ? '[ ]' : '- [ ]');
  return prefixOf(line) === line ? { prefix: line, length: marker.length } : undefined;
}

/** The letters before the caret, when they end in a pair such as `**word**`, with that applied. */
export function typedEmphasis(letters: readonly Letter[]): Letter[] | undefined {
  if (!/[*_~=`)]/.test(letters.at(-1)!.text)) return undefined;
  const written = pair.exec(textOf(letters.slice(-longestPair)))?.[1];
  if (!written) return undefined;
  const typed = letters.slice(-written.length);
  const read = readLineAt(written, 0).letters;
  if (read.length === 0 || read.length === typed.length) return undefined;
  const styled = read.map(({ at, style }) => {
    const letter = typed[at!]!;
    const added = emphases.filter((name) => style[name]).map((name) => [name, true]);
    const link = style.link ?? letter.style.link;
    return { ...letter, style: { ...letter.style, ...Object.fromEntries(added), link } };
  });
  return [...letters.slice(0, -written.length), ...styled];
}
