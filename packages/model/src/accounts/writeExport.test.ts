import { expect, test } from 'vitest';
import { writeExport } from './writeExport';

async function exportOf(pages, user = { id: 'u1' }) {
  let text = '';
  const source = { user, exportedAt: '2024-05-02T10:15:00.000Z', pagesOf: (c) => pages[c] ?? [] };
  for await (const part of writeExport(source)) text += part;
  return JSON.parse(text);
}

test('an empty notebook is a versioned file with every collection but history', async () => {
  expect(await exportOf({}, null)).toEqual({
    format: 'bible-study-notebook',
    version: 1,
    leavesOut: expect.stringContaining('photos'),
    exportedAt: '2024-05-02T10:15:00.000Z',
    user: null,
    notes: [],
    tags: [],
    speakers: [],
    series: [],
    templates: [],
    lists: [],
    customPlans: [],
    planProgress: [],
    savedThemes: [],
    preferences: [],
  });
});

test('pages join into one array that names the owner and leaves deleted notes out', async () => {
  const deleted = { id: 'gone', deletedAt: '2024-05-01T00:00:00.000Z' };
  const { notes } = await exportOf({
    notes: [[deleted], [{ id: 'a', body: '"]}\n' }, { id: 'b' }], [], [{ id: 'c' }]],
  });
  expect(notes).toEqual([
    { id: 'a', body: '"]}\n', ownerId: 'u1' },
    { id: 'b', ownerId: 'u1' },
    { id: 'c', ownerId: 'u1' },
  ]);
});
