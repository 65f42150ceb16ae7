import { referenceKey } from '@notebook/model';
import { expect, test } from 'vitest';
import { readImport } from '../../readImport';
import { fileOf, read, zipOf } from '../../testing/files';

const noteOf = async (text: string, name = 'Note.md') => (await read(name, text)).notes[0];

test('front matter fills the fields, and what has no field stays in the text', async () => {
  const note = await noteOf(`---
Title: 007
date: 2021-05-02
modified: 2021-06-01T10:00:00Z
tags: [Sermon, Small group]
speaker: Guest preacher
references:
  - Romans 8:1-4
  - "[[Gn-01#v1|Gn 1:1-2]]"
series: Romans
venue: Chapel
---

Body
`);
  expect(note).toMatchObject({
    title: '007',
    body: 'Body\n\nvenue: Chapel',
    series: ['Romans'],
    studyDate: '2021-05-02',
    updatedAt: '2021-06-01T10:00:00.000Z',
    tags: ['Sermon', 'Small group'],
    speakers: ['Guest preacher'],
  });
  expect(note.references.map(referenceKey)).toEqual(['ROM 8:1-4', 'GEN 1:1-2']);
});

test.each([
  ['title: Romans 8: no condemnation', { title: 'Romans 8: no condemnation' }],
  ['title: Sermon #3', { title: 'Sermon #3' }],
  ['title: Hope # a comment', { title: 'Hope' }],
  ['tags: #faith #hope', { tags: ['faith', 'hope'] }],
  ['tag: faith, hope', { tags: ['faith', 'hope'] }],
  ['tags:\n\t- #faith', { tags: ['faith'] }],
  ['tags:\ndate: null', { tags: [], body: 'Body' }],
  ['speaker: [[Guest preacher]]', { speakers: ['Guest preacher'] }],
  ['created: May 2, 2021', { studyDate: '2021-05-02' }],
])('front matter typed as %j is understood', async (yaml, fields) => {
  expect(await noteOf(`---\n${yaml}\n---\nBody`)).toMatchObject(fields);
});

test.each(['title: "unclosed', 'a: &loop [*loop]'])(
  'front matter %j is kept and reported',
  async (yaml) => {
    const text = `---\n${yaml}\n---\nBody`;
    expect(await read('Note.md', text)).toMatchObject({
      notes: [{ title: 'Note', body: text }],
      skipped: ['front-matter: Note.md'],
    });
  },
);

test('a date is reported rather than guessed or dropped', async () => {
  const dated = (date: string) => `---\ndate: ${date}\n---\nBody`;
  expect(await read('a.md', dated('01/02/2024'))).toEqual({
    notes: [],
    skipped: ['ambiguous-date: a.md'],
  });
  expect(await read('a.md', dated('Easter'))).toMatchObject({
    notes: [{ body: 'Body\n\ndate: Easter' }],
    skipped: ['unreadable-date: a.md'],
  });
});

test('the title is the opening heading, else the name of the file', async () => {
  expect(await noteOf('# **Hope**\n\nBody')).toMatchObject({ title: 'Hope', body: 'Body' });
  expect(await noteOf('Body', 'Rom 8.28.TXT')).toMatchObject({ title: 'Rom 8.28', body: 'Body' });
  expect(await noteOf('Body', '2021-05-02 Hope.md')).toMatchObject({ studyDate: '2021-05-02' });
});

test('a note without a date takes that of its file', async () => {
  const { notes } = await readImport([fileOf('a.txt', 'Body', Date.parse('2015-04-05T12:00:00Z'))]);
  expect(notes[0].created?.at).toBe('2015-04-05T12:00:00.000Z');
});

test('inline tags are found in prose only', async () => {
  const note = await noteOf(
    '#oração and #series/2021, #small group#\nSermon #3 https://example.org/#top `a #b`\n```\n#include\n```',
  );
  expect(note.tags).toEqual(['oração', 'series/2021', 'small group']);
});

test('a vault gives its notes, with wikilinks as words and each attachment counted once', async () => {
  const result = await read(
    'vault.zip',
    zipOf({
      'Vault/.obsidian/app.json': '{"a":1}',
      '__MACOSX/Vault/._Criação.md': Uint8Array.of(0, 5, 22, 7),
      'Vault/Criação.md': 'See [[Gn-01#v1|Gn 1:1-2]] and [[John 1#v3]].\n![[map.pdf]]',
      'Vault/files/map.pdf': '%PDF-1.7',
      'Vault/files/talk.pdf': '%PDF-1.7',
      'Vault/.trash/Old.md': 'x',
      'Vault/Blank.md': '\n',
    }),
  );
  expect(result.notes).toMatchObject([
    { title: 'Criação', body: 'See Gn 1:1-2 and John 1:3.\n[map.pdf]' },
  ]);
  expect(result.skipped).toEqual([
    'attachment: map.pdf',
    'trashed: Vault/.trash/Old.md',
    'empty: Vault/Blank.md',
    'pdf: Vault/files/talk.pdf',
  ]);
});
