import { expect, test } from 'vitest';
import { bookReference, parseReferenceKey, referenceExists, referenceKey } from '../reference';
import { referencesOverlap } from '../referenceSpan';
import { packLink, unpackLink } from './packedLinks';
import { relatedPassages } from './relatedPassages';

const related = (key) => relatedPassages(parseReferenceKey(key)).map(referenceKey);

// The data is stored by verse number, so these fail if `canon.json` changes and it is not packed again.
test('the first and the last verses have the links of the source', () => {
  expect(related('GEN 1:1')).toEqual([
    'JHN 1:1-3',
    'HEB 11:3',
    'ISA 45:18',
    'REV 4:11',
    'HEB 1:10',
  ]);
  expect(related('REV 22:20')).toEqual([
    'REV 22:7',
    'HEB 9:28',
    'REV 22:12',
    '2TI 4:8',
    '1CO 16:22',
  ]);
});

test.each(['GEN 1:1', 'PSA 78:12-72', '2CH 26:1-32:33', 'REV 22:21'])(
  '%s survives packing',
  (key) => expect(referenceKey(unpackLink(packLink(parseReferenceKey(key))))).toBe(key),
);

test('a chapter or a book gives thirty passages that lie outside it', () => {
  for (const passage of [parseReferenceKey('ROM 8'), bookReference('PSA')]) {
    const found = relatedPassages(passage);
    expect(found).toHaveLength(30);
    expect(found.every((each) => referenceExists(each) && !referencesOverlap(each, passage))).toBe(
      true,
    );
  }
});

test.each(['TOB 1:1', 'DAN 13', 'DAN 3:57', 'JHN 3:99'])(
  '%s, which the source lacks, has none',
  (key) => expect(related(key)).toEqual([]),
);
