export interface ListLevel {
  /** How it writes one: `1`, `a`, `A`, `i` or `I`. Empty for a bullet. */
  numerals: string;
  /** Such as `%1.%2)`, where each number stands for that level's count. */
  pattern: string;
  start: number;
}

export const deepestListLevel = 8;

const romanDigits = ['', 'a', 'aa', 'aaa', 'ab', 'b', 'ba', 'baa', 'baaa', 'ac'];
const romanLetters = ['ivx', 'xlc', 'cdm'];

/** Numbers a list's items as its program did: the file holds only the rules. */
export class ListCounter {
  private readonly counts: number[] = [];

  /** The next item's label, such as "2." or "b)". Empty for a bullet. */
  next(levels: readonly (ListLevel | undefined)[], depth: number, restartAt?: number): string {
    const { counts } = this;
    const { numerals = '', pattern = '', start = 1 } = levels[depth] ?? {};
    counts[depth] = restartAt ?? (counts[depth] ?? start - 1) + 1;
    counts.length = depth + 1;
    if (!numerals) return '';
    return pattern.slice(0, 100).replace(/%(\d)/g, (_, place: string) => {
      const level = levels[Number(place) - 1];
      return numeral(counts[Number(place) - 1] ?? level?.start ?? 1, level?.numerals ?? '1');
    });
  }
}

export function countIn(text: string | undefined): number | undefined {
  return text && /^\d{1,8}$/.test(text) ? Number(text) : undefined;
}

function numeral(count: number, numerals: string): string {
  if (!/^[ai]$/i.test(numerals) || count < 1 || count > 999) return `${count}`;
  const written = /a/i.test(numerals) ? letters(count) : roman(count);
  return /[AI]/.test(numerals) ? written.toUpperCase() : written;
}

/** After z come aa and bb. */
function letters(count: number): string {
  return String.fromCharCode(97 + ((count - 1) % 26)).repeat(Math.ceil(count / 26));
}

function roman(count: number): string {
  return `${count}`.replace(/\d/g, (digit, at: number, digits: string) =>
    romanDigits[Number(digit)]!.replace(
      /./g,
      (sign) => romanLetters[digits.length - 1 - at]!['abc'.indexOf(sign)]!,
    ),
  );
}
