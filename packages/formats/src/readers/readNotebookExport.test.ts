import { exportFormat } from '@notebook/model';
import { expect, test } from 'vitest';
import { read } from '../testing/files';

test('a record that fails its schema is skipped alone, and shares are never restored', async () => {
  const { notes, skipped } = await read('backup.txt', {
    ...exportFormat,
    tags: [{ id: 'old', name: 'Old', mergedInto: 'new' }, { id: 'new', name: 'New' }, { id: 'x' }],
    notes: [
      { id: 'a', title: 'Good', tagIds: ['old'], studyDate: '22 May 2024', sharedGroupIds: ['g'] },
      { id: 'b', title: 'Jude 2', references: [{ bookCode: 'JUD', chapter: 2 }] },
      null,
      { id: 'd', title: 'Deep', extra: JSON.parse('['.repeat(99) + ']'.repeat(99)) },
      { id: 'c', title: 'Long', body: 'word '.repeat(30_000) },
    ],
  });
  expect(notes).toMatchObject([
    { id: 'a', tags: ['New'], studyDate: '2024-05-22', sharedGroupIds: [] },
    { title: 'Long' },
    { title: 'Long (2)' },
  ]);
  expect(skipped).toEqual([
    'broken: tags #3',
    'broken: Jude 2',
    'broken: notes #3',
    'broken: Deep',
  ]);
});

test('an export from a newer app asks for an update', async () => {
  const newer = { ...exportFormat, version: exportFormat.version + 1, notes: [] };
  expect((await read('a.json', newer)).skipped).toEqual(['newer-export: a.json']);
});
