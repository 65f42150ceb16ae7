import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  copyMarkdown,
  emphasesAt,
  pasteMarkdown,
  shiftItems,
  toggleEmphasis,
  toggleLines,
  toggleQuote,
} from '.';
import { Typist } from './testing/Typist';

const emphases = ['bold', 'italic', 'highlight', 'struck'] as const;
const commands = [
  ...emphases.map(toggleEmphasis),
  ...(['heading', 'bullet', 'numbered', 'task'] as const).map(toggleLines),
  toggleQuote,
  (text, selection) => shiftItems(text, selection, 1),
  (text, selection) => shiftItems(text, selection, -1),
];

const oldNotes = [
  '',
  '## The **law**\n1. was *given, __not__ won*\n   - by ~~works~~\n> ==“Grace”==, `as is`',
  'See [this *page*](https://a.org/x_y) or www.b.org/c_d_e, ![map](m.png)\n---\n- [ ]\n>2\\_3',
  '- Reread [No **con**demnation](notes/a_b-1.md)[\\[2\\]](notes/c.md), then\n[pray](notes/d.md)',
];

const steps = (keys: string) =>
  fc.array(
    fc.oneof(
      { weight: 6, arbitrary: fc.record({ key: fc.constantFrom(...keys) }) },
      { weight: 3, arbitrary: fc.record({ command: fc.nat(commands.length - 1) }) },
      { weight: 2, arbitrary: fc.record({ from: fc.nat(999), length: fc.nat(12) }) },
      { weight: 1, arbitrary: fc.constant({ paste: true }) },
    ),
    { minLength: 20, maxLength: 60 },
  );

/** Runs the steps, and hands each key's effect on what is shown to `checkKey`. */
function play(note, run, checkKey) {
  const typist = new Typist(note).select(0);
  let copied = '';
  for (const { key, command, from, length, paste } of run) {
    const { shown, shownSelection } = typist;
    const [head, tail] = [shown.slice(0, shownSelection[0]), shown.slice(shownSelection[1])];
    if (key) {
      typist.type(key);
      const isEmptyItem = key === '\n' && typist.shown === shown;
      const expected = key !== '\b' ? head + key : head + tail === shown ? head.slice(0, -1) : head;
      // These two keys may take a marker away instead, and typing on a rule goes below it.
      const allowed = key === '\b' || isEmptyItem ? [shown] : [`${head}\n${key}${tail}`];
      checkKey(typist.shown, [expected + tail, ...allowed], key);
    } else if (command !== undefined) {
      typist.run(commands[command]);
      expect(typist.shown).toBe(shown);
    } else if (paste) {
      typist.run((text, selection) => pasteMarkdown(text, selection, copied));
      const withoutBreaks = (text) => text.replaceAll('\n', '');
      expect(withoutBreaks(typist.shown)).toBe(
        withoutBreaks(head + new Typist(copied).shown + tail),
      );
    } else {
      const start = from % (shown.length + 1);
      const end = Math.min(shown.length, start + Math.max(0, length - 4));
      copied = copyMarkdown(typist.text, typist.select(start, end).selection);
      expect(new Typist(copied).shown).toBe(shown.slice(start, end));
    }
  }
}

const settings = { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 100) };

it('shows exactly what was typed, after any run of keys and commands', () => {
  fc.assert(
    fc.property(fc.constantFrom(...oldNotes), steps('abç  ,:!“”(\\<\n\b\b'), (note, run) =>
      play(note, run, (shown, allowed) => expect(shown).toBeOneOf(allowed)),
    ),
    settings,
  );
});

it('takes typed marks as text or as formatting, and never adds one or drops a letter', () => {
  const letters = (text) => text.replace(/[^a-zç]/g, '');
  fc.assert(
    fc.property(fc.constantFrom(...oldNotes), steps('ab  **_=~`[]#>-1.\n\b'), (note, run) =>
      play(note, run, (shown, allowed, key) => {
        if (allowed.includes(shown)) return;
        expect(' *_=~`-').toContain(key);
        expect(shown.length).toBeLessThan(allowed[0].length);
        expect(letters(shown)).toBe(letters(allowed[0]));
      }),
    ),
    settings,
  );
});

it('gives whole words exactly the style that was asked for', () => {
  const words = ['“Grace', 'alone,”', 'he', '(wrote)', '—', 'Jó', '1:21.'];
  const ranges = fc.tuple(fc.constantFrom(...emphases), fc.nat(6), fc.nat(6));
  fc.assert(
    fc.property(fc.array(ranges, { maxLength: 8 }), (toggles) => {
      const typist = new Typist(words.join(' '));
      const select = (first, last) =>
        typist.select(
          words.slice(0, first).join(' ').length,
          words.slice(0, last + 1).join(' ').length,
        );
      const expected = words.map(() => new Set());
      for (const [emphasis, a, b] of toggles) {
        const chosen = expected.slice(Math.min(a, b), Math.max(a, b) + 1);
        const isOff = chosen.every((styles) => styles.has(emphasis));
        for (const styles of chosen) styles[isOff ? 'delete' : 'add'](emphasis);
        select(Math.min(a, b), Math.max(a, b)).run(toggleEmphasis(emphasis));
      }
      expect(
        words.map((_, at) => new Set(emphasesAt(typist.text, select(at, at).selection))),
      ).toEqual(expected);
    }),
    settings,
  );
});
