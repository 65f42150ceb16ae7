import type { TestServer } from '@notebook/server/testing';
import { vocabulary } from '../../../bench/vocabulary';
import { Dice } from '../fuzzer/Dice';
import type { AppBuild } from '../support/Device';
import { World } from '../support/World';
import { Writer } from './Writer';

export const sessionKinds = [
  'typo, offline',
  'typo, online',
  'alternating appends',
  'typing at once',
] as const;

export interface SessionOutcome {
  body: string;
  /** Every word is written once, so one that stands twice is in a repeated sentence. */
  isRepeated: boolean;
  isMarked: boolean;
  /** Typed words that are not there whole. */
  missing: string[];
}

/** Two real clients write in one paragraph, with round trips of 100 to 2,000 ms. */
export async function runSession(
  server: TestServer,
  account: { id: string; token?: string },
  kind: (typeof sessionKinds)[number],
  seed: number,
  build?: AppBuild,
): Promise<SessionOutcome> {
  const dice = new Dice(seed);
  const language = dice.pick(['en', 'pt', 'es'] as const)!;
  const unused = [...new Set(vocabulary[language].map((word) => word.toLowerCase()))].filter(
    (word) => word.length > 3,
  );
  const written: string[] = [];
  const words = (count: number) =>
    Array.from({ length: count }, () => {
      written.push(...unused.splice(dice.below(unused.length), 1));
      return written.at(-1);
    }).join(' ');
  const sentence = () => words(4 + dice.below(5)).replace(/^./, (letter) => letter.toUpperCase());
  const paragraph = Array.from({ length: 1 + dice.below(3) }, sentence).join('. ');
  const word = dice.pick(written.filter((it) => paragraph.split(/[ .]/).includes(it)))!;
  const hasTypo = kind.startsWith('typo');
  const typo = hasTypo ? mistype(word, dice) : word;
  const mistyped = paragraph.replace(new RegExp(`(?<= )${word}(?![^ .])`), typo);
  const start = dice.pick(['', '', '- ', '- [ ] '])! + mistyped + dice.pick(['', '.'])!;

  const world = new World(server, account);
  const devices = ['A', 'B'].map((name) => world.addDevice(`${name}${seed}`));
  for (const device of devices) await Object.assign(device, build && { build }).launch();
  const id = devices[0]!.app.notes.create({ body: `## Notes\n${start}\n\nAmen`, language });
  await world.syncAll();
  await world.pass(1000);
  const writers = devices.map((device) => {
    device.link.latencyMs = 50 + dice.below(951);
    if (kind === 'typo, offline') device.goOffline();
    return new Writer(device.app.notes.open(id), world, dice);
  });
  if (dice.chance(0.5)) writers.reverse();

  const typing: Promise<void>[] = [];
  const append = (writer: Writer) => {
    const keys = ` ${words(1 + dice.below(4))}${dice.pick(['', '', '', ',', '.'])}`;
    typing.push(writer.type((body) => body.lastIndexOf('\n\nAmen'), keys));
  };
  const correct = (writer: Writer) => {
    const afterTypo = (body: string) =>
      body.search(new RegExp(` ${typo}(?![^ .,\n])`)) + typo.length + 1;
    typing.push(writer.type(afterTypo, '\b'.repeat(typo.length) + word));
  };
  const turns = hasTypo ? [correct, append] : Array<typeof append>(8).fill(append);
  if (dice.chance(0.5)) turns.reverse();
  for (const [turn, take] of turns.entries()) {
    take(writers[turn % 2]!);
    if (kind === 'alternating appends') await world.clock.until(Promise.all(typing));
    await world.pass(hasTypo ? dice.below(3000) : 1000 + dice.below(4001));
  }
  await world.clock.until(Promise.all(typing));
  for (const device of devices) device.goOnline();
  await world.pass(20_000);
  world.end();

  const [{ body, conflicts }, other] = writers.map(({ draft }) => draft);
  if (body !== other!.body) throw new Error(`Seed ${seed}: the devices differ`);
  const found = body.toLowerCase().match(/\p{L}+/gu)!;
  const countOf = (it: string) => found.filter((each) => each === it).length;
  return {
    body,
    isRepeated: written.some((it) => countOf(it) > 1),
    isMarked: conflicts?.length > 0,
    missing: written.filter((it) => countOf(it) === 0),
  };
}

/** Two letters swapped, or one dropped, doubled or missed for another. */
function mistype(word: string, dice: Dice): string {
  const at = dice.below(word.length - 1);
  const [first, second] = [word[at]!, word[at + 1]!];
  const slips = [second + first, second, first + first + second, `x${second}`];
  return (
    word.slice(0, at) +
    dice.pick(slips.filter((slip) => slip !== first + second)) +
    word.slice(at + 2)
  );
}
