import fc from 'fast-check';
import { expect, test } from 'vitest';
import { photoIdsIn, photoLinesIn, readPhotoLine, writePhotoLine } from '../photos';
import { mergeProse } from './mergeText';

const photo = (id: string, caption = '') => writePhotoLine({ id, width: 4, height: 3 }, caption);
const merge = (base: string[] | undefined, local: string[], remote: string[]) => {
  const [ours, theirs] = [local.join('\n'), remote.join('\n')];
  const { text, conflicts } = mergeProse({ base: base?.join('\n'), local: ours, remote: theirs });
  return { lines: text.split('\n'), conflicts: conflicts.length };
};

test('photos added at one place are both kept, and are no conflict', () => {
  for (const base of [['Grace'], undefined]) {
    expect(merge(base, ['Grace', photo('a')], ['Grace', photo('b')])).toEqual({
      lines: ['Grace', photo('b'), photo('a')],
      conflicts: 0,
    });
  }
});

test('two captions for one photo are merged in its line', () => {
  const caption = (base: string, local: string, remote: string) =>
    merge([photo('a', base)], [photo('a', local)], [photo('a', remote)]).lines;
  expect(caption('', 'The map', 'Of Galilee')).toEqual([photo('a', 'Of Galilee The map')]);
  expect(caption('One. Two.', 'First. Two.', 'One. Two. Three.')).toEqual([
    photo('a', 'First. Two. Three.'),
  ]);
});

test('a caption stays with its photo when the other side removes the one beside it', () => {
  const [a, b] = [photo('a'), photo('b')];
  expect(merge([a, b], [photo('a', 'Map'), b], [a]).lines).toEqual([photo('a', 'Map')]);
  expect(merge([a, b], [a, photo('b', 'Map')], [b]).lines).toEqual([photo('b', 'Map')]);
});

test('whatever two sides do, each photo is a whole line, and no new one or caption is lost', () => {
  const base = ['Grace alone. Faith alone.', photo('a'), photo('b', 'A map. Of Rome.'), '', 'Amen'];
  const edits = fc.array(fc.tuple(fc.nat(6), fc.nat(9)), { maxLength: 4 });
  function edit(side: string, steps: [number, number][]) {
    const lines = [...base];
    steps.forEach(([kind, place], step) => {
      const [at, word] = [place % (lines.length || 1), `${side}${step}`];
      const shown = readPhotoLine(lines[at] ?? '');
      if (kind === 0) lines.splice(at, 0, photo(word));
      else if (kind === 1) lines.splice(at, 1);
      else if (kind === 2) lines.splice(at, 0, `Then ${word}.`);
      else if (kind === 3) lines.push(...lines.splice(at, 1));
      else if (shown && kind === 4) lines[at] = photo(word, shown.caption);
      else if (shown) lines[at] = photo(shown.id, `${shown.caption} Now ${word}.`);
      else lines[at] = kind === 5 ? `- ${word} ${lines[at] ?? ''}` : `${lines[at] ?? ''} ${word}`;
    });
    return lines;
  }
  fc.assert(
    fc.property(edits, edits, (ours, theirs) => {
      const [local, remote] = [edit('ours', ours), edit('theirs', theirs)];
      const text = merge(base, local, remote).lines.join('\n');
      expect(photoLinesIn(text)).toHaveLength(text.split('photos/').length - 1);
      expect(text.split('![')).toHaveLength(text.split('photos/').length);
      const written = [...local, ...remote].join('\n');
      for (const word of written.match(/(ours|theirs)\d/g) ?? []) expect(text).toContain(word);
      const inBoth = photoIdsIn(local.join()).filter((id) =>
        photoIdsIn(remote.join()).includes(id),
      );
      expect(photoIdsIn(text)).toEqual(expect.arrayContaining(inBoth));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
