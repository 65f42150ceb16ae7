import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseMarkdown } from './parseMarkdown';
import { plainExcerpt, plainText } from './plainText';
import { styleLine } from './styleLine';

const runs = (line, reading?) => parseMarkdown(line, reading)[0]!.runs;
const words = (line) => runs(line).reduce((all, run) => all + run.text, '');
const links = (line) => runs(line).flatMap((run) => (run.href ? [[run.text, run.href]] : []));

describe('parseMarkdown', () => {
  it('tells each kind of line from its marker', () => {
    const blocks = parseMarkdown('## Title\nText\n\n\n- a\n7) b\n- [x] c\n> d\n---\n#tag\n\n');
    expect(blocks).toMatchObject([
      { kind: 'heading', level: 2, runs: [{ text: 'Title' }] },
      { kind: 'paragraph', start: 9 },
      { kind: 'blank' },
      { kind: 'bullet' },
      { kind: 'numbered', level: 7 },
      { kind: 'task', checked: true, runs: [{ text: 'c' }] },
      { kind: 'paragraph', quoted: true },
      { kind: 'rule' },
      { kind: 'paragraph', runs: [{ text: '#tag' }] },
    ]);
  });

  it('nests lists by two spaces, four or a tab alike', () => {
    for (const step of ['  ', '    ', '\t']) {
      const blocks = parseMarkdown(`- a\n${step}- b\n${step}${step}1. c\n${step}more\n- d`);
      expect(blocks.map((block) => block.depth)).toEqual([0, 1, 2, 1, 0]);
    }
  });

  it('reads nested emphasis and drops its marks', () => {
    expect(runs('a **b *c*** ~~d~~ `*e*`')).toEqual([
      { text: 'a ' },
      { text: 'b ', bold: true },
      { text: 'c', bold: true, italic: true },
      { text: ' ' },
      { text: 'd', struck: true },
      { text: ' ' },
      { text: '*e*', code: true },
    ]);
  });

  it('keeps HTML, brackets and stray marks as the text they are', () => {
    for (const line of ['<script>alert(1)</script> &amp;', 'he [Paul] said', '2 * 3', '[a][b]']) {
      expect(words(line)).toBe(line);
    }
    expect(words('\\*not\\* italic')).toBe('*not* italic');
  });

  it('links only to http and https', () => {
    expect(links('[a](https://example.org/x) www.example.org, <http://example.org>')).toEqual([
      ['a', 'https://example.org/x'],
      ['www.example.org', 'https://www.example.org'],
      ['http://example.org', 'http://example.org'],
    ]);
    const refused = '[a](javascript:alert(1)) [b](data:text/html,x) <tel:123> [c](//example.org)';
    expect(links(`${refused} reader@example.org`)).toEqual([]);
  });

  it('turns a picture into a link to it', () => {
    expect(links('![map](https://example.org/a.png) ![](https://example.org/b.png)')).toEqual([
      ['map', 'https://example.org/a.png'],
      ['https://example.org/b.png', 'https://example.org/b.png'],
    ]);
  });

  it("marks references in the note's language, but not dismissed ones", () => {
    const reading = { language: 'pt', dismissedReferences: ['GAL 5:1'] };
    const marked = runs('- Leia **Rm 8:1** e Gl 5:1', reading).filter((run) => run.reference);
    expect(marked).toMatchObject([{ text: 'Rm 8:1', bold: true, reference: { bookCode: 'ROM' } }]);
  });

  it('gets through a full note of hostile nesting', () => {
    for (const unit of ['>', '> ', '- ', '*', '*a ', 'a* ', '[', '![', '[a](', '`', '<a ', ' ']) {
      const text = `${unit.repeat(50_000 / unit.length)}word${unit.repeat(50_000 / unit.length)}`;
      expect(plainText(text)).toContain('word');
    }
    const stairs = Array.from({ length: 400 }, (_, depth) => `${' '.repeat(depth)}- a`);
    expect(parseMarkdown(stairs.join('\n')).at(-1)!.depth).toBe(6);
  });
});

describe('styleLine', () => {
  it('covers any line with spans that neither overlap nor leave a gap', () => {
    const parts = [...'*_~`[]()<>\\!#- a😀', '**', 'Rom 8:1', 'https://a.org', '](www.a.org)'];
    const lines = fc.array(fc.constantFrom(...parts), { maxLength: 40 }).map((all) => all.join(''));
    fc.assert(
      fc.property(lines, fc.constantFrom(1, 1, 1, 150), (part, times) => {
        const line = part.repeat(times);
        const { spans } = styleLine(line, { language: 'en' });
        expect(spans.map((span) => line.slice(span.start, span.end)).join('')).toBe(line);
      }),
      { seed: 1, numRuns: 400 },
    );
  });

  it('styles only the part of a very long paragraph that is asked for', () => {
    const { spans } = styleLine('Grace is **free**. '.repeat(5000), undefined, 50_000, 50_100);
    expect(spans[0]!.start).toBeGreaterThan(45_000);
    expect(spans.at(-1)!.end).toBeLessThan(55_000);
    expect(spans.some((span) => span.bold)).toBe(true);
  });
});

describe('plain text', () => {
  it('keeps lines and lists, and spells links out', () => {
    expect(plainText('# A\r\n\r\n- **b**\n  - [ ] c\n> [d](https://example.org)')).toBe(
      'A\n\n• b\n  ☐ c\n> d (https://example.org)',
    );
  });

  it('makes a one-line excerpt that never ends in half an emoji', () => {
    expect(plainExcerpt('\n## Three *things*\n\n1. A [new](https://example.org) life')).toBe(
      'Three things A new life',
    );
    expect(plainExcerpt('ab😀', 3)).toBe('ab');
  });
});
