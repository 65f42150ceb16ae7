import type { TextRun } from '@notebook/model';

type Marks = Record<'bold' | 'italic' | 'struck', string>;

const outermostFirst = ['href', 'bold', 'italic', 'struck'] as const;

/** One line of styled runs as marked text. Neighbours of one style share a pair of marks. */
export function markEmphasis(
  line: TextRun[],
  marks: Marks,
  link: (label: string, href: string) => string,
): string {
  function render(runs: TextRun[], level: number): string {
    const key = outermostFirst[level];
    if (!key) return runs.map((run) => run.text).join('');
    if (!runs.some((run) => run[key])) return render(runs, level + 1);
    let marked = '';
    for (let start = 0, end = 1; start < runs.length; start = end++) {
      const value = runs[start]![key];
      while (end < runs.length && runs[end]![key] === value) end++;
      const inner = render(runs.slice(start, end), level + 1);
      const words = inner.trim();
      const isBareAddress = value === words || value === `https://${words}`;
      if (!value || !words || isBareAddress) marked += inner;
      else {
        // `** bold **` is no emphasis, so the spaces stay outside.
        const wrapped = key === 'href' ? link(words, `${value}`) : marks[key] + words + marks[key];
        const lead = inner.length - inner.trimStart().length;
        marked += inner.slice(0, lead) + wrapped + inner.slice(lead + words.length);
      }
    }
    return marked;
  }
  return render(line, 0);
}
