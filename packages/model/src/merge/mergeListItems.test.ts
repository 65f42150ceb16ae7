import { expect, test } from 'vitest';
import { mergeListItems } from './mergeListItems';

/** "a b:note" is two items, the second with a comment. "a1" and "a2" are the same passage. */
const items = (text) =>
  text.split(' ').map((item, position) => {
    const [id, note = ''] = item.split(':');
    return { id, note, position, reference: { bookCode: 'PSA', chapter: id.charCodeAt(0) - 96 } };
  });

const [ours, theirs] = ['x', 'y'].map((letter) => letter.repeat(300));

test.each([
  ["both sides' new items follow their predecessors", 'a b', 'a x b', 'y a b z', 'y a x b z'],
  ['the side that reordered gives the order', 'a b c', 'c a b', 'a x b c', 'c a x b'],
  ['the later side gives the order when both reordered', 'a b c', 'c b a', 'b a c', 'c b a'],
  ['a deleted item stays deleted when the other side only moved it', 'a b', 'a', 'b a', 'a'],
  ['a comment that the deleter never saw keeps its item', 'a b', 'a', 'a b:new', 'a b:new'],
  ['two comments on one item are both kept', 'a', 'a:ours', 'a:theirs', 'a:theirs\nours'],
  ['a passage added twice is there once', 'a', 'a b1:ours', 'a b2:theirs', 'a b2:ours\ntheirs'],
  ['a repeat without a comment adds no line', 'a', 'a b1', 'a b2:theirs', 'a b2:theirs'],
  [
    'comments too long for one row get a row each',
    'a',
    `a:${ours}`,
    `a:${theirs}`,
    `a:${theirs} a-2:${ours}`,
  ],
])('%s', (_what, ...lists) => {
  const [base, local, remote, merged] = lists.map(items);
  expect(mergeListItems({ base, local, remote }, true)).toEqual(merged);
});
