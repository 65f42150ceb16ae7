import { expect, test } from 'vitest';
import { read, zipOf } from '../testing/files';

const dates = { createdTimestampUsec: 1552219200123456, userEditedTimestampUsec: 1577880000000000 };

test('a Takeout gives each note once, and accounts for the rest', async () => {
  const { notes, skipped } = await read(
    'takeout.zip',
    zipOf({
      'Takeout/archive_browser.html': '<html>',
      'Takeout/Keep/Labels.txt': 'Prayer\n',
      'Takeout/Keep/Prayer.html': '<html>',
      'Takeout/Keep/Prayer.json': {
        ...dates,
        title: 'Prayer',
        isPinned: true,
        labels: [{ name: 'Small group' }],
        listContent: [
          { text: 'Give thanks', isChecked: true },
          { text: 'Ask', isChecked: false },
        ],
      },
      'Takeout/Keep/2019.json': {
        ...dates,
        title: '',
        textContent: 'On Psalm 23\r\nThe valley',
        attachments: [{ filePath: 'board.jpeg' }, { filePath: 'voice.3gp' }],
        annotations: [{ url: 'https://example.org/talk' }],
      },
      'Takeout/Keep/board.jpg': Uint8Array.of(0xff, 0xd8, 0xff),
      'Takeout/Keep/Old.json': { ...dates, title: 'Old', textContent: 'x', isTrashed: true },
      'Takeout/Keep/Odd.json': { ...dates, title: 'Odd', listContent: 'x' },
      'Takeout/Keep/Cut.json': '{"textContent": "half',
    }),
  );
  expect(notes).toMatchObject([
    {
      title: 'Prayer',
      body: '- [x] Give thanks\n- [ ] Ask',
      tags: ['Small group'],
      pinned: true,
      createdAt: '2019-03-10T12:00:00.123Z',
      updatedAt: '2020-01-01T12:00:00.000Z',
    },
    {
      title: 'On Psalm 23',
      body: expect.stringMatching(
        /^!\[]\(photos\/\S+\nOn Psalm 23\nThe valley\n\nhttps:\/\/example.org\/talk$/,
      ),
    },
  ]);
  expect(skipped).toEqual([
    'attachment: voice.3gp',
    'trashed: Old',
    'broken: Takeout/Keep/Odd.json',
    'damaged: Takeout/Keep/Cut.json',
  ]);
});

test('a date beyond any calendar skips its note alone', async () => {
  const notes = [
    { textContent: 'a', createdTimestampUsec: 9e15 },
    { textContent: 'b', ...dates },
  ];
  expect(await read('keep.json', notes)).toMatchObject({
    notes: [{ body: 'b' }],
    skipped: ['broken: keep.json'],
  });
});

test('emphasis comes from the HTML, and spacing from the text', async () => {
  const { notes } = await read('a.json', {
    textContent: 'Main point\n\n\n  2*3*4\nNewer',
    textContentHtml: '<p><span style="font-weight:700">Main point</span></p><p>2*3*4</p><b>Old</b>',
  });
  expect(notes).toMatchObject([{ body: '**Main point**\n\n\n  2\\*3\\*4\nNewer' }]);
});
