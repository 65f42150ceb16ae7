import { devices, expect, test as plainTest } from '@playwright/test';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { test as webTest } from './support';
import { openNote } from './support/openNote';

// `npm run check:phones` names its export, and these same tests then run against the page in it.
const phones = process.env.PHONES_EXPORT;

const labels = {
  bold: 'Bold',
  highlight: 'Highlight',
  undo: 'Undo typing',
  bullets: 'Bulleted list',
};

async function openOnWeb(page, server, fields) {
  const { editor, stored, changeElsewhere } = await openNote(page, server, fields);
  return {
    text: async () => (await stored()).body,
    press: (name) => editor.format(labels[name]),
    async editElsewhere(change) {
      const title = crypto.randomUUID();
      await expect(async () =>
        changeElsewhere({ title, body: change((await stored()).body) }),
      ).toPass();
      await expect(editor.title).toHaveValue(title);
    },
  };
}

async function withPhone({ page }, use) {
  const { PhoneEditor } = createRequire(import.meta.url)(join(phones!, 'PhoneEditor.cjs'));
  const phone = await PhoneEditor.start((url) => page.goto(url), join(phones!, 'www.bundle'));
  await use((note) => openOnPhone(page, phone, note));
  phone.close();
}

async function openOnPhone(page, phone, fields) {
  const { notes, replica } = phone.workspace;
  const draft = notes.open(notes.create(fields));
  const surface = phone.show(draft.id, fields.language);
  await expect(page.getByRole('textbox', { name: 'Note text' })).toBeVisible();
  return {
    phone,
    surface,
    text: async () => draft.body,
    async press(name) {
      surface.run(name);
      await phone.delivered();
    },
    async editElsewhere(change) {
      draft.store();
      replica.save('notes', { ...draft.note, body: change(draft.note.body) });
      await phone.delivered();
    },
  };
}

const test = phones
  ? plainTest.extend<{ open }>({ open: withPhone })
  : webTest.extend<{ open }>({
      open: ({ page, server }, use) => use((note) => openOnWeb(page, server, note)),
    });

const textOf = (page) => page.getByRole('textbox', { name: 'Note text' });
const expectShown = (page, text) =>
  expect(textOf(page).locator('.cm-line')).toHaveText(text.split('\n'));

async function keyboardOf(page) {
  const ime = await page.context().newCDPSession(page);
  return {
    async compose(...steps: string[]) {
      for (const text of steps) {
        const end = text.length;
        await ime.send('Input.imeSetComposition', { text, selectionStart: end, selectionEnd: end });
      }
    },
    commit: (text: string) => ime.send('Input.insertText', { text }),
  };
}

async function pressTimes(page, key, times) {
  for (let step = 0; step < times; step++) await page.keyboard.press(key);
}

function transfer(page, type, given = {}) {
  return textOf(page).evaluate(
    (content, [type, given]) => {
      const clipboardData = new DataTransfer();
      for (const [kind, data] of Object.entries(given)) clipboardData.setData(kind, data);
      content.dispatchEvent(new ClipboardEvent(type, { clipboardData, cancelable: true }));
      return Object.fromEntries(
        clipboardData.types.map((kind) => [kind, clipboardData.getData(kind)]),
      );
    },
    [type, given],
  );
}

test('no mark shows, and keys, the bar and undo work on what does', async ({ page, open }) => {
  const note = await open({ body: '## Hope\nA __new__ life\n- [ ] Pray' });
  const { keyboard } = page;
  await expectShown(page, 'Hope\nA new life\nPray');

  const item = (await textOf(page).locator('.md-task').boundingBox())!;
  await page.mouse.click(item.x + 10, item.y + 14);
  await expect(textOf(page)).not.toBeFocused();

  await textOf(page).press('ControlOrMeta+Home');
  await pressTimes(page, 'ArrowRight', 'Hope\nA new'.length);
  await keyboard.type('er');
  await keyboard.press('End');
  await keyboard.type(', ');
  await note.press('highlight');
  await keyboard.type('by grace');
  await keyboard.type('\n1. Law\nGiven');
  await keyboard.press('Tab');
  await keyboard.type('\n\n**Grace** won');
  await pressTimes(page, 'Shift+ArrowLeft', 'ce won'.length);
  await keyboard.press('Backspace');
  await expectShown(page, 'Hope\nA newer life, by grace\nLaw\nGiven\nGra\nPray');
  await note.press('undo');
  await expect
    .poll(note.text)
    .toBe(
      '## Hope\nA **newer** life, ==by grace==\n1. Law\n   1. Given\n2. **Grace** won\n- [x] Pray',
    );
  await expect(textOf(page).locator('.md-bold').first()).toHaveCSS('font-family', /600SemiBold/);
  expect(
    await page.evaluate(() =>
      document.fonts.load('17px Literata_600SemiBold').then((faces) => faces.length),
    ),
  ).toBe(1);

  await keyboard.press('Escape');
  await keyboard.press('Tab');
  await expect(textOf(page)).not.toBeFocused();
});

for (const profile of ['Desktop Chrome', 'Pixel 7']) {
  test.describe(profile, () => {
    test.use({ userAgent: devices[profile]!.userAgent });

    test("composition survives styles and another device's edits arriving mid-word", async ({
      page,
      open,
    }) => {
      const note = await open({ language: 'pt', body: 'Um.\nDois. Pela **fé**' });
      const keyboard = await keyboardOf(page);
      await textOf(page).press('ControlOrMeta+End');
      await page.keyboard.type(' ');
      await keyboard.compose('a', 'aç');
      await expect.poll(note.text).toBe('Um.\nDois. Pela **fé aç**');
      await note.editElsewhere((body) => body.replace('Um.\nDois.', 'Zero.\nUm.\n*Dois*, três.'));
      await keyboard.compose('aç~', 'açã', 'ação');
      await keyboard.commit('ação');
      await expectShown(page, 'Zero.\nUm.\nDois, três. Pela fé ação');

      await note.press('bold');
      await page.keyboard.type(' em ');
      await note.press('highlight');
      await keyboard.compose('J', 'J´', 'Jó');
      await keyboard.commit('Jó');
      await page.keyboard.type(' 1:21');
      await expect
        .poll(note.text)
        .toBe('Zero.\nUm.\n*Dois*, três. Pela **fé ação** em ==Jó 1:21==');
      await expect(textOf(page).locator('.md-reference')).toHaveText('Jó 1:21');
    });

    test('no Enter or Backspace is dropped, however fast the keys come', async ({ page, open }) => {
      const note = await open({ body: 'Read' });
      await textOf(page).press('End');
      const session = await page.context().newCDPSession(page);
      const special = { '\n': ['Enter', 13, '\r'], '\b': ['Backspace', 8, ''] };
      // Not one is waited for, so several fall within a frame.
      await Promise.all(
        [...' Rom 13:1\n1 Cor 22\b:9\n- a\nb\n\nAmen'].map((letter) => {
          const [key, windowsVirtualKeyCode, text] = special[letter] ?? [letter, 0, letter];
          return session.send('Input.dispatchKeyEvent', {
            type: 'keyDown',
            key,
            windowsVirtualKeyCode,
            text,
          });
        }),
      );
      await expect.poll(note.text).toBe('Read Rom 13:1\n1 Cor 2:9\n- a\n- b\nAmen');
    });
  });
}

test('dictation and corrections replace words without touching their styles', async ({
  page,
  open,
}) => {
  const note = await open({ body: '- **Saved by grays** a loan' });
  await textOf(page).press('ControlOrMeta+End');
  // The system rewrites the page's text behind the caret, and the editor only sees the result.
  const rewrite = (from, to) =>
    textOf(page).evaluate(
      (content, [from, to]) => {
        const texts = document.createTreeWalker(content, NodeFilter.SHOW_TEXT);
        while (!texts.nextNode()!.nodeValue!.includes(from));
        const node = texts.currentNode as Text;
        node.replaceData(node.data.indexOf(from), from.length, to);
        getSelection()!.modify('move', 'forward', 'lineboundary');
      },
      [from, to],
    );

  await rewrite('a loan', 'alone through');
  await expect.poll(note.text).toContain('through');
  await note.editElsewhere((body) => `## Grace\n${body}`);
  await rewrite('grays', 'grace');
  await expectShown(page, 'Grace\nSaved by grace alone through');
  await rewrite('through', 'through faith');
  await page.keyboard.type('.');
  await expect.poll(note.text).toBe('## Grace\n- **Saved by grace** alone through faith.');
});

test('pasting keeps formatting and runs nothing; copying gives HTML and clean text', async ({
  page,
  open,
}) => {
  const note = await open({ body: 'Notes' });
  const fetched: string[] = [];
  page.on('request', (request) => fetched.push(request.url()));
  await textOf(page).press('End');
  await transfer(page, 'paste', {
    'text/plain': 'unused',
    'text/html': `<b style="font-weight:normal"><h2>Hope</h2><p style='mso-list:l0 level1 lfo1'><![if !supportLists]><span style='mso-list:Ignore'>1.<span>&nbsp;</span></span><![endif]>By <span style="font-weight:700">grace</span><img src="x.png" onerror="document.title='ran'"></p></b>`,
  });
  await transfer(page, 'paste', { 'text/plain': ' alone', 'text/html': '<span> alone</span>' });
  await expect.poll(note.text).toBe('Notes\n## Hope\n\n1. By **grace alone**');
  expect(fetched.filter((url) => url.endsWith('x.png'))).toEqual([]);

  await page.keyboard.press('ControlOrMeta+a');
  const cut = await transfer(page, 'cut');
  expect(cut['text/plain']).toBe('Notes\nHope\n\n1. By grace alone');
  expect(cut['text/html']).toMatch(/<h2>Hope<\/h2>.*<ol.*<li.*>By <strong>grace alone<\/strong>/);
  await expect.poll(note.text).toBe('');
  await transfer(page, 'paste', cut);
  await expect.poll(note.text).toBe('Notes\n## Hope\n\n1. By **grace alone**');
});

if (phones) {
  test('nothing is lost to changes that cross, a quick change of note, or a killed view', async ({
    page,
    open,
  }) => {
    const { phone, text, editElsewhere } = await open({ body: '.\n**Law**' });
    const { notes, replica } = phone.workspace;
    await textOf(page).press('ControlOrMeta+End');
    let marks = '';
    const merging = setInterval(() => {
      marks += 'x';
      void editElsewhere((body) => `x${body}`);
    }, 70);
    await page.keyboard.type(' and grace\n- came by', { delay: 40 });
    clearInterval(merging);
    await expect.poll(text).toBe(`${marks}.\n**Law and grace**\n- came by`);
    await expectShown(page, `${marks}.\nLaw and grace\ncame by`);

    const second = notes.create({ body: 'Second' });
    phone.show(second).focus();
    await expectShown(page, 'Second');
    await expect(textOf(page)).toBeFocused();
    await page.keyboard.type(' note');
    phone.show(notes.create({ body: 'Third' })).focus();
    await expect.poll(() => replica.get('notes', second).body).toBe('Second note');

    await expect(textOf(page)).toBeFocused();
    await page.keyboard.type(' time');
    await page.reload();
    await expectShown(page, 'Third time');
  });
}

test('of many photos only those in view are drawn, each in room that was kept for it', async ({
  page,
  open,
}) => {
  const lines = Array.from({ length: 40 }, (_, at) => `![](photos/p${at}.jpg#2048x1152)`);
  const note = await open({ body: ['Slides', ...lines].join('\n') });
  const frames = textOf(page).locator('.md-frame');
  const { width, height } = (await frames.first().boundingBox())!;
  expect(width / height).toBeCloseTo(16 / 9, 1);
  expect(await frames.count()).toBeLessThan(15);
  expect((await textOf(page).boundingBox())!.height).toBeGreaterThan(38 * height);
  if (!phones) return;

  // A phone's page loads nothing by itself.
  await expect.poll(() => note.surface.wantedPhotos.length).toBe(await frames.count());
  const uri = `data:image/jpeg;base64,${(await page.screenshot({ type: 'jpeg' })).toString('base64')}`;
  note.surface.showPhoto('p0', { uri });
  await expect(frames.first().locator('img')).toHaveJSProperty('naturalWidth', 390);
  note.surface.edit({ changes: [{ start: 0, end: 0, text: `${lines[9]}\n` }], caret: 0 });
  await note.press('undo');
  await expect.poll(note.text).toMatch(/^Slides/);
});
