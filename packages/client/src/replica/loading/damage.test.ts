import { noteSchema } from '@notebook/model';
import { expect, test } from 'vitest';
import { damageIn } from './damage';
import { encodeRecord } from '../storage/storedFormat';

const base = noteSchema.validate({ id: 'n', title: 'Hope', body: 'Sent, "local":' }).value;
const local = { ...base, body: 'Não "enviado"\nat all' };
const agreed = encodeRecord({ base, baseRev: 'r', lineage: { recent: ['q'], lasting: [] } });
const edited = encodeRecord({ base, baseRev: 'r', local });
const remainsOf = (stored: string) => damageIn('notes', 'n', stored)?.remains;

test('a garbled record that held nothing unsent is no loss', () => {
  expect(remainsOf(agreed.replace('"base"', '\0\0'))).toBeUndefined();
});

test('unsent writing is read out of a garbled record, without the copy that was sent', () => {
  expect(remainsOf(edited.replace('"base"', '\0\0'))).toBe(`Hope\n\n${local.body}`);
});

test('a record cut off anywhere is reported, with as much of its unsent writing as is there', () => {
  for (let length = 0; length < edited.length; length++) {
    const remains = remainsOf(edited.slice(0, length))!;
    expect(`Hope\n\n${local.body}`.slice(0, remains.length)).toBe(remains);
  }
  expect(remainsOf(edited.slice(0, edited.indexOf('at all')))).toBe('Hope\n\nNão "enviado"\n');
});
