import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mergeProse } from './mergeText';
import { splitSentences } from './prose/splitSentences';

const lines = (text) => text?.replaceAll('|', '\n');

/** Each case is: what it shows, base, local, remote, merged. */
function merges(kinds, cases) {
  test.each(cases)('%s', (_what, ...texts) => {
    const [base, local, remote, merged] = texts.map(lines);
    const { text, conflicts } = mergeProse({ base, local, remote });
    expect(text).toBe(merged);
    expect(conflicts.map(({ kind }) => kind)).toEqual(kinds);
    expect(mergeProse({ base, local: remote, remote: local }).conflicts).toHaveLength(kinds.length);
  });
}

// prettier-ignore
describe('combines without a mark', () => merges([], [
  ['a typo and added words', 'We recieve grace', 'We receive grace', 'We recieve grace by faith', 'We receive grace by faith'],
  ['a typo and an added sentence', 'We recieve it.', 'We recieve it. So rest', 'We receive it.', 'We receive it. So rest'],
  ['a typo and words before the full stop', 'We recieve it.', 'We receive it.', 'We recieve it by faith.', 'We receive it by faith.'],
  ['a typo that is the whole line', 'recieve', 'receive|New', 'recieve it', 'receive it|New'],
  ['a typo and the rest of a word', 'We recieve gra', 'We receive gra', 'We recieve grace now', 'We receive grace now'],
  ['an accent and added words', 'A oracao', 'A oração', 'A oracao, sempre', 'A oração, sempre'],
  ['the same fix with different words added', 'Teh way', 'The way home', 'The way up', 'The way up home'],
  ['edits to different sentences', 'One is here. Two is there.', 'One is not here. Two is there.', 'One is here. Two was there!', 'One is not here. Two was there!'],
  ['sentences typed without capitals', 'he came. we saw', 'he came down. we saw', 'he came. they saw', 'he came down. they saw'],
  ['a deleted and an edited sentence', '- One. Two. Three.', '- Two. Three.', '- One. Two. Three more.', '- Two. Three more.'],
  ['a rewrite and an added sentence', 'He came', 'He never came', 'He came. We saw', 'He never came. We saw'],
  ['words added on both sides', 'Grace', 'Grace abounds', 'Grace alone', 'Grace alone abounds'],
  ["each side's added sentences together", 'Grace', 'Grace abounds. Rest', 'Grace alone. Amen.', 'Grace alone. Amen. abounds. Rest'],
  ['added words and a full stop', 'Grace', 'Grace abounds', 'Grace.', 'Grace abounds.'],
  ['the same added words once', 'Grace', 'Grace upon grace', 'Grace upon', 'Grace upon grace'],
  ['a space that was just typed', 'Amen.', 'Amen. ', 'Amen. Yes', 'Amen. Yes '],
  ['a tick and added words', '- [ ] Call Ann', '- [x] Call Ann', '- [ ] Call Ann today', '- [x] Call Ann today'],
  ['a tick and a new first sentence', '- [ ] Call.', '- [x] Call.', '- [ ] Soon. Call.', '- [x] Soon. Call.'],
  ['a tick and an indentation', '- [ ] Call', '- [x] Call', '  - [ ] Call', '  - [x] Call'],
  ['a heading and a rewrite', 'The law', '## The law', 'The old law', '## The old law'],
  ['a moved item and its tick', '- [ ] a|- [ ] b|- [ ] c', '- [ ] b|- [ ] c|- [ ] a', '- [x] a too|- [ ] b|- [ ] c', '- [ ] b|- [ ] c|- [x] a too'],
  ['a divided paragraph and a typo', 'One. Tow more.', 'One.||Tow more.', 'One. Two more.', 'One.||Two more.'],
  ['joined paragraphs and a typo', 'One.|Tow more.', 'One. Tow more.', 'One.|Two more.', 'One. Two more.'],
  ['a divided sentence and added words', 'he came and we saw', 'he came. And we saw', 'he came and we saw it', 'he came. And we saw it'],
  ['a new line and added words', 'Pray for Ann', 'Pray for Bob|Pray for Anne|Pray on', 'Pray for Ann today', 'Pray for Bob|Pray for Anne today|Pray on'],
  ['two words typed into one empty item', '- [ ] ', '- [ ] milk', '- [ ] eggs', '- [ ] eggs|- [ ] milk'],
  ['two paragraphs that end alike', 'a', 'a|Ours. Amen.', 'a|Theirs. Amen.', 'a|Theirs. Amen.|Ours. Amen.'],
  ['a highlight and added words', 'Grace alone', '==Grace alone==', 'Grace alone saves', '==Grace alone== saves'],
  ['bold type and added words', 'Grace alone', '**Grace alone**', 'Grace alone saves', '**Grace alone** saves'],
  ['two sentences of one quotation', '*One is. Two is.*', '*One was. Two is.*', '*One is. Two was.*', '*One was. Two was.*'],
  ['added references', 'See', 'See Jo 3.16', 'See v. 5', 'See v. 5 Jo 3.16'],
  ['added words in the order that keeps a reference', 'Read 1', 'Read 1 John 4:8', 'Read 1 again', 'Read 1 John 4:8 again'],
  ['a copy that goes on, where there is no base', undefined, 'One. Two', 'One. Two and three', 'One. Two and three'],
]));

// prettier-ignore
describe('keeps both forms of', () => merges(['pair'], [
  ['one corrected sentence, and of no other', 'Hear. We are saved by our works alone. Amen.', 'Hear. We are not saved by our works alone. Amen.', 'Hear. We are saved by our faith alone. Amen.', 'Hear. We are saved by our faith alone. We are not saved by our works alone. Amen.'],
  ['an item, both ticked', '- [ ] Call Ann now', '- [x] Call Bob now', '- [ ] Ring Ann now', '- [x] Ring Ann now|- [x] Call Bob now'],
  ['a last sentence, which would run together', 'Yes. He is here', 'Yes. He was here', 'Yes. She is here', 'Yes. She is here|He was here'],
  ['a rewritten sentence whose last word grew', 'We can', 'We cannot', 'They can', 'They can|We cannot'],
  ['a reference', 'Leia Jo 3.16 hoje', 'Leia Jo 4.16 hoje', 'Leia Jo 3.17 hoje', 'Leia Jo 3.17 hoje|Leia Jo 4.16 hoje'],
  ['a sentence around an abbreviation', 'In v. 5 he sings', 'Only in v. 5 he sings', 'In v. 5 she sings', 'In v. 5 she sings|Only in v. 5 he sings'],
  ['a reference that added words would change', 'Read 1', 'Read 1 John 4:8', 'Read 1 Peter 2:9', 'Read 1 Peter 2:9|Read 1 John 4:8'],
  ['verses added to a corrected chapter', 'John 3:16', 'John 3:16, 17', 'John 4:16', 'John 4:16|John 3:16, 17'],
  ['a whole quotation, so that its marks stay paired', '**One is. Two is.**', '**One was. Two is.**', '**One will be. Two is.**', '**One will be. Two is.**|**One was. Two is.**'],
  ['sentences highlighted while one was edited', 'One is. Two is.', '==One is. Two is.==', 'One is. Two was.', 'One is. Two was.|==One is. Two is.=='],
  ['sentences made bold while one was edited', 'One is. Two is.', '**One is. Two is.**', 'One is. Two was.', 'One is. Two was.|**One is. Two is.**'],
  ['a sentence that differs, where there is no base', undefined, 'One. We sing now. End.', 'One. We pray now. End.', 'One. We pray now. We sing now. End.'],
]));

// prettier-ignore
describe('marks for a look', () => {
  merges(['joined'], [
    ['words added to a rewritten sentence', 'We are saved', 'We are not saved', 'We are saved by works', 'We are not saved by works'],
    ['a short word changed by one letter', 'It is now so', 'It is not so', 'It is now so for us', 'It is not so for us'],
    ['an opposite made by one letter', 'He ever fails', 'He never fails', 'He ever fails us', 'He never fails us'],
    ['a changed number', 'About 3000', 'About 5000', 'About 3000 men', 'About 5000 men'],
  ]);
  merges(['deleted'], [
    ['an edit of a deleted sentence, apart from an unfinished one', 'We sing a psalm. He is here.', 'We sing a', 'We sing a psalm. He was here.', 'We sing a|He was here.'],
    ['an edit of a deleted sentence', 'One. Two is here. End.', 'One. End.', 'One. Two was here. End.', 'One. Two was here. End.'],
  ]);
});

test.each([
  'Veja Jo 3.16 e v. 5, cf. Rm. 8.28.',
  'As Dr. C. S. Lewis says, e.g. In 1 Cor. and Rom. viii. 28.',
  'O Pr. João citou o cap. Três em 30 d.C. Ontem.',
  '"Why?" he asked... and waited.',
])('"%s" is one sentence', (text) => expect(splitSentences(text)).toHaveLength(1));

const filler = [
  '',
  '.',
  '\n',
  '\n\n',
  '\n- [ ]',
  '\n- [x]',
  'Amen.',
  'the',
  'Jo 3.16',
  'v.',
  '**',
  '==',
  '?',
];
const edits = fc.array(fc.tuple(fc.nat(), fc.nat(3), fc.constantFrom(...filler), fc.boolean()), {
  maxLength: 6,
});
const join = (parts) => parts.join(' ').replaceAll(' .', '.').replaceAll(' \n', '\n');
const uniqueWords = (text) => text.match(/[BLR]\d+x/g) ?? [];

test('a word is gone only if one side deleted it', () => {
  const start = fc.array(fc.constantFrom(...filler), { maxLength: 25, size: 'max' });
  const property = fc.property(
    start,
    edits,
    edits,
    fc.boolean(),
    (parts, ours, theirs, hasBase) => {
      const old = parts.flatMap((part, at) => [`B${at}x`, part]);
      const edited = (changes, side) => {
        const result = [...old];
        changes.forEach(([at, removed, part, isWord], count) =>
          result.splice(at % (result.length + 1), removed, isWord ? `${side}${count}x` : part),
        );
        return join(result);
      };
      const [local, remote] = [edited(ours, 'L'), edited(theirs, 'R')];
      const { text } = mergeProse({ base: hasBase ? join(old) : undefined, local, remote });
      const isOwed = (word) =>
        !hasBase || word[0] !== 'B' || (local.includes(word) && remote.includes(word));
      const owed = uniqueWords(`${local} ${remote}`).filter(isOwed);
      expect(owed.filter((word) => !text.includes(word))).toEqual([]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
