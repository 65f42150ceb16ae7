import { addDays, bundledPlans, calendarDateOf, chapterKeysOf, tagColors } from '@notebook/model';
import { chromium } from '@playwright/test';
import { RunningServer } from './acceptance/support/RunningServer';
import { signIn } from './acceptance/support/signIn';
import { findChromium } from '../scripts/steps/findChromium.js';

const today = calendarDateOf(Date.now());
const tags = ['Sermon', 'Study', 'Small group'].map((name, at) => ({
  id: `tag-${at}`,
  name,
  color: tagColors[at],
}));

const sermon = `The chapter opens with ==a verdict== and closes with a promise. Read Rom 8:1-17 slowly, then v. 15 again.
## Three things that changed
1. A new **standing**, as in Jn 3.16-18
2. A new freedom: Gal 5:1
3. A new family
## This week
- [x] Go back over Romans 7
- [ ] Ask what the “therefore” rests on`;

const notes = [
  ['No condemnation', sermon],
  [
    'The shepherd psalm',
    'The pronouns change in the valley. Why there? Psalm 23 beside John 10:11.',
  ],
  ['Groaning and glory', 'Creation, believers and the Spirit all groan in Romans 8:18-27.'],
  [
    'Waiting well',
    'Three people who waited, and what they did meanwhile: Luke 2:25-38, Isa 40:31.',
  ],
  ['The struggle and the Spirit', 'Is this Paul before or after? Three readings of Rom 7:14-8:4.'],
  ['Peace with God', 'Suffering, endurance, character, hope: Rom 5:1-5, and again Rom 12:12.'],
].map(([title, body], at) => ({
  id: `note-${at}`,
  title,
  body,
  studyDate: addDays(today, -5 * at),
  updatedAt: new Date(Date.now() - at * 1000).toISOString(),
  tagIds: [`tag-${at % tags.length}`],
  seriesIds: [0, 4, 5].includes(at) ? ['romans'] : [],
  speakerIds: at % 3 === 0 ? ['guest'] : [],
}));

await import('../scripts/build.js');
const server = await RunningServer.start();
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const account = await server.account();
  const gospels = bundledPlans.find(({ id }) => id === 'gospels')!;
  await account.create('tags', tags);
  await account.create('speakers', [{ id: 'guest', name: 'Guest preacher' }]);
  await account.create('series', [{ id: 'romans', name: 'Romans' }]);
  await account.create('notes', notes);
  await account.create('planProgress', [
    {
      id: 'gospels',
      planId: 'gospels',
      startedAt: addDays(today, -12),
      readKeys: chapterKeysOf(gospels).slice(0, 27),
    },
  ]);
  const group = await account.call('POST', '/groups', { name: 'Wednesday group' });
  for (const id of ['note-4', 'note-2', 'note-0'])
    await account.call('PUT', `/groups/${group.id}/notes/${id}`);

  const page = await browser.newPage({
    baseURL: server.url,
    locale: 'en-GB',
    deviceScaleFactor: 1.5,
  });
  await signIn(page);
  await page.getByText('No condemnation').waitFor();
  const phone = { width: 390, height: 780 };
  const shots = [
    ['tablet', '/notes/note-0', 'light', { width: 1194, height: 720 }, 'Shared with'],
    ['notebook', '/notes', 'light', phone, 'Romans, part 3'],
    ['note', '/notes/note-0', 'light', phone, 'Shared with'],
    ['passages', '/notes?passage=ROM%208', 'light', phone, 'Groaning and glory'],
    ['reading', '/reading', 'dark', phone, 'All days'],
    ['themes', '/themes', 'dark', phone, 'Advent'],
    ['group', `/groups/${group.id}`, 'dark', phone, 'No condemnation'],
  ] as const;
  for (const [name, path, colorScheme, viewport, words] of shots) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.goto(path, { waitUntil: 'networkidle' });
    await page.getByText(words).filter({ visible: true }).first().waitFor();
    await page.evaluate('document.fonts.ready');
    await page.screenshot({ path: `docs/images/${name}.png` });
  }
} finally {
  await browser.close();
  await server.dispose();
}
