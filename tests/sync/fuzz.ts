import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { hasReleasedApp, releasedAppMissing } from '../released/support/releasedApp';
import { Fuzzer } from './fuzzer/Fuzzer';
import { GroupFuzzer } from './groups/GroupFuzzer';

const usage = `Usage: npm run fuzz -- [--runs N] [--from SEED] [--groups] [--trace]

  --runs   how many seeds to run (200)
  --from   the first seed (1)
  --groups three accounts in a group, instead of one account's devices
  --trace  print every step`;

const { runs, from, groups, trace } = readOptions();

// In memory the database waits for no disk, which is most of a run's time otherwise.
if (existsSync('/dev/shm')) process.env.TMPDIR = '/dev/shm';

if (!hasReleasedApp) console.warn(releasedAppMissing);
const fuzzer = await (groups ? GroupFuzzer : Fuzzer).start();
const usageBefore = process.cpuUsage();
const failed: number[] = [];
let done = 0;
// Stopping between seeds leaves no database behind.
let isStopped = false;
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (isStopped = true));

while (done < runs && !isStopped) {
  const seed = from + done++;
  await fuzzer.run(seed, trace ? console.log : undefined).catch((error) => {
    failed.push(seed);
    console.error(`Seed ${seed}:`, trace ? error : error.message.split('\n')[0]);
  });
  if (done % 500 === 0 && done < runs) console.log(`${done} seeds, ${failed.length} failed`);
}
await fuzzer.close();

const { user, system } = process.cpuUsage(usageBefore);
const cost = `${((user + system) / 1e6 / done).toFixed(2)} s of CPU a seed`;
console.log(`${done} seeds from ${from}, ${failed.length} failed, ${cost}`);
if (failed.length > 0) {
  console.log(
    `To see one: npm run fuzz -- --from ${failed[0]} --runs 1 --trace${groups ? ' --groups' : ''}`,
  );
  process.exitCode = 1;
}

function readOptions() {
  try {
    const { values } = parseArgs({
      options: {
        runs: { type: 'string', default: '200' },
        from: { type: 'string', default: '1' },
        groups: { type: 'boolean' },
        trace: { type: 'boolean' },
      },
    });
    if (![values.runs, values.from].every((text) => /^[1-9]\d*$/.test(text))) {
      throw new Error('--runs and --from take a whole number from 1');
    }
    return { ...values, runs: Number(values.runs), from: Number(values.from) };
  } catch (error) {
    console.error(`${(error as Error).message}\n\n${usage}`);
    process.exit(2);
  }
}
