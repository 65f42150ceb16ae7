import { areaNameOf, DeviceSettings, openWorkspace, type Workspace } from '@notebook/client';
import { createTestPorts, MemoryStorage } from '@notebook/client/testing';
import { chapterReference } from '@notebook/model';
import { when } from 'mobx';
import { FakeClock } from '../../../packages/client/src/testing/FakeClock';

const searches = [
  ...[
    'oracao',
    'GRAÇ',
    'hope love',
    "god's",
    '"hope a',
    '"hope and"',
    'αγαπ',
    '🙏',
    '40',
    'advent',
    'a-c',
  ],
  ...['Rom 8', 'Ps 23', 'Job 3', 'John 3:16 hope', 'romans', 'prodigal son'],
];

/** All that the index has a say in. */
export async function answersOf({ noteIndex, passages, search, tags }: Workspace) {
  await when(() => noteIndex.isComplete);
  const answers: Record<string, unknown> = {};
  for (const book of ['ROM', 'PSA', 'JHN', 'JOB', 'TOB', 'GEN']) {
    answers[book] = [passages.inBook(book), ...passages.byChapter(book)].map((it) => it.notes);
  }
  const genesis2 = () => passages.on(chapterReference('GEN', 2));
  await when(() => !genesis2().isPartial);
  answers.genesis2 = genesis2().noteIds.toSorted();
  const found = async () => (await search.allFound()).map(({ id }) => id).join();
  search.setFilters({ tagIds: tags.all.map(({ id }) => id) });
  if (search.isNarrowed) answers.tagged = await found();
  search.clear();
  for (const text of searches) {
    search.setText(text);
    answers[text] = await found();
  }
  search.clear();
  return answers;
}

/** Launches a copy of the storage. No note is loaded unasked for as long as it can do without. */
export async function answersAtLaunch(values: Iterable<[string, string]>, now: number) {
  const [storage, clock] = [new MemoryStorage(), new FakeClock(now)];
  const area = await storage.open(areaNameOf(null));
  await area.write([...values]);
  const ports = createTestPorts({ storage, clock });
  const owner = { userId: null, token: () => null };
  const app = await openWorkspace(ports, await DeviceSettings.open(ports), owner);
  const scan = area.scan.bind(area);
  const delay = new Promise<void>((resolve) => clock.after(1000, resolve));
  area.scan = async (prefix, page) => {
    if (prefix.endsWith('/notes/')) await delay;
    return scan(prefix, page);
  };
  const early = await clock.until(answersOf(app));
  const wasEarly = !app.replica.loaded;
  await clock.pass(1001);
  const late = await clock.until(answersOf(app));
  await app.close();
  return { early, late, wasEarly };
}

export async function rebuiltAnswers(values: Iterable<[string, string]>, now: number) {
  const withoutIndex = [...values].filter(([key]) => !key.startsWith('index/'));
  return (await answersAtLaunch(withoutIndex, now)).late;
}
