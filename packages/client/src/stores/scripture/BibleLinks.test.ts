import { when } from 'mobx';
import { expect, test } from 'vitest';
import { createTestPorts, openTestWorkspace } from '../../testing';
import { sampleReference } from './BibleLinks';

async function phoneWith(...schemes) {
  const opened = [];
  const isInstalled = async (url) => [...schemes, 'https'].includes(url.split(':')[0]);
  const links = {
    isInstalled,
    onAndroid: false,
    open: async (url) => (await isInstalled(url)) && opened.push(url) > 0,
    openInBrowser: async (url) => void opened.push(`in-app ${url}`),
  };
  const workspace = await openTestWorkspace(createTestPorts({ links }));
  await workspace.bibleLinks.findInstalledApps();
  return { ...workspace, opened };
}

test('the first choice is an app that is installed, else a web reader', async () => {
  expect((await phoneWith('olivetree')).bibleLinks.appId).toBe('olive-tree');
  expect((await phoneWith()).bibleLinks.appId).toBe('bible-com');
});

test('a missing app asks, and the web reader then opens the passage', async () => {
  const { bibleLinks, opened } = await phoneWith();
  bibleLinks.choose('logos', { thisDeviceOnly: false });

  const opening = bibleLinks.open(sampleReference);
  await when(() => bibleLinks.missed !== null);
  await bibleLinks.openMissedOnWeb();

  expect(await opening).toBe(true);
  expect(opened).toEqual(['in-app https://www.bible.com/bible/111/JHN.3.16']);
});

test("a device that lacks the account's app keeps a choice of its own", async () => {
  const { bibleLinks, preferences, opened } = await phoneWith('youversion');
  bibleLinks.choose('logos', { thisDeviceOnly: false });

  const opening = bibleLinks.open(sampleReference);
  await when(() => bibleLinks.missed !== null);
  bibleLinks.choose('youversion', { thisDeviceOnly: true });
  bibleLinks.retryMissed();

  expect(await opening).toBe(true);
  expect(opened).toEqual(['youversion://bible?reference=JHN.3.16']);
  expect(preferences.values.bibleAppId).toBe('logos');
});

test('a forbidden template that arrived by sync is never opened', async () => {
  const { bibleLinks, preferences, opened } = await phoneWith('javascript');
  preferences.update({ bibleAppId: 'custom', customUrlTemplate: 'javascript:alert("{book}")' });

  await bibleLinks.open(sampleReference);

  expect(opened).toEqual(['https://www.bible.com/bible/111/JHN.3.16']);
});

test('which Bible is asked after the first link, and the answer sets canon and translation', async () => {
  const { bibleLinks, preferences, opened } = await phoneWith();
  preferences.update({ locale: 'pt' });
  expect(bibleLinks.question).toBeNull();
  await bibleLinks.open(sampleReference);
  expect(bibleLinks.question).toBe('bible');

  bibleLinks.chooseBible(73);
  await bibleLinks.open(sampleReference);
  expect(preferences.values.canonSize).toBe(73);
  expect(opened[1]).toBe('https://www.bible.com/bible/4542/JHN.3.16');
  expect(bibleLinks.question).toBe('psalms');
  preferences.update({ psalmNumbering: 'greek' });
  expect(bibleLinks.question).toBeNull();
});

test('which Bible is not asked twice, nor of someone who has chosen', async () => {
  const [declining, chosen] = [await phoneWith(), await phoneWith()];
  await declining.bibleLinks.open(sampleReference);
  declining.bibleLinks.closeBibleQuestion();
  chosen.bibleLinks.choose('bible-gateway', { thisDeviceOnly: false });
  for (const { bibleLinks } of [declining, chosen]) {
    await bibleLinks.open(sampleReference);
    expect(bibleLinks.question).toBeNull();
  }
});
