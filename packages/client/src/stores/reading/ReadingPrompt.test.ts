import { expect, it, vi } from 'vitest';
import { createTestPorts, openTestWorkspace } from '../../testing';

async function continueGospels({ linkOpens = true } = {}) {
  const ports = createTestPorts();
  const workspace = await openTestWorkspace(ports);
  if (!linkOpens) vi.spyOn(workspace.bibleLinks, 'open').mockResolvedValue(false);
  workspace.reading.start('gospels');
  workspace.reading.markUpTo('gospels', 'MAT.3');
  await workspace.readingPrompt.continue('gospels');

  async function afterKill() {
    await workspace.replica.flush();
    const { readingPrompt } = await openTestWorkspace(ports);
    await readingPrompt.restored;
    return readingPrompt;
  }
  return { ...workspace, afterKill };
}

const matthew4 = { bookCode: 'MAT', chapter: 4 };

it('asks about the chapter that Continue opened, and ticks it only on a yes', async () => {
  const { reading, readingPrompt } = await continueGospels();
  expect(readingPrompt.step).toMatchObject({ kind: 'ask', chapter: matthew4 });
  expect(reading.find('gospels')!.standing.read).toBe(3);

  readingPrompt.markAsRead();
  expect(reading.find('gospels')!.standing.read).toBe(4);
  expect(readingPrompt.step).toMatchObject({ kind: 'offer', chapter: matthew4 });
});

it('still asks after the app was killed, until it has an answer', async () => {
  const { afterKill } = await continueGospels();
  const prompt = await afterKill();
  expect(prompt.step).toMatchObject({ kind: 'ask', chapter: matthew4 });
  prompt.dismiss();
  expect((await afterKill()).step).toBeNull();
});

it('asks nothing when the link did not open', async () => {
  const { readingPrompt, afterKill } = await continueGospels({ linkOpens: false });
  expect(readingPrompt.step).toBeNull();
  expect((await afterKill()).step).toBeNull();
});

it('drops the question once the chapter is ticked elsewhere', async () => {
  const { reading, readingPrompt } = await continueGospels();
  reading.mark('gospels', ['MAT.4'], true);
  reading.startAgain('gospels');
  expect(readingPrompt.step).toBeNull();
});
