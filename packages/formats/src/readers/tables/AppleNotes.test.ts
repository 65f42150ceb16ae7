import { expect, test } from 'vitest';
import { read, zipOf } from '../../testing/files';

test('notes take their dates from the table, and deleted ones stay out', async () => {
  const { notes, skipped } = await read(
    'iCloud Notes.zip',
    zipOf({
      'iCloud Notes/Notes/Church/Rom 8-1/Rom 8-1.txt': 'Rom 8:1\n\nNo condemnation #sermon\n\ufffc',
      'iCloud Notes/Notes/Church/Rom 8-1/Photo.jpeg': Uint8Array.of(0xff, 0xd8),
      'iCloud Notes/Notes/Hope/Hope.txt': 'Hope\nFirst',
      'iCloud Notes/Notes/Hope-1/Hope-1.txt': 'Hope\nSecond',
      'iCloud Notes/Recently Deleted/Hope/Hope.txt': 'Hope\nGone',
      'iCloud Notes/Notes Details.csv': `Title, Created On, Modified On, Pinned, Deleted
Rom 8:1,01-02-2020 10:00:00,03-04-2021 10:00:00,Yes,No
Hope,01-01-2017 10:00:00,01-01-2017 10:00:00,No,Yes
Hope,05-06-2018 10:00:00,05-06-2018 10:00:00,No,No
Hope,07-08-2019 10:00:00,07-08-2019 10:00:00,No,No
Locked,07-08-2019 10:00:00,07-08-2019 10:00:00,No,No`,
    }),
  );
  expect(notes).toMatchObject([
    {
      title: 'Rom 8:1',
      body: 'No condemnation #sermon',
      studyDate: '2020-01-02',
      pinned: true,
      tags: ['sermon'],
    },
    { title: 'Hope', body: 'First', studyDate: '2018-05-06' },
    { title: 'Hope', body: 'Second', studyDate: '2019-07-08' },
  ]);
  expect(skipped).toEqual([
    'trashed: iCloud Notes/Recently Deleted/Hope/Hope.txt',
    'no-text: Locked',
    'attachment: iCloud Notes/Notes/Church/Rom 8-1/Photo.jpeg',
  ]);
});
