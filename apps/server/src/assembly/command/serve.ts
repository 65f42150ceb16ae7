import { once } from 'node:events';
import type { Context } from '../../foundations/Context';
import { keepNotifying } from '../../subjects/notifications';
import { scheduleBackups } from '../backup/daily/scheduleBackups';
import { finishRestore } from '../backup/finishRestore';
import { withFolderLocked } from '../backup/lockFolder';
import { createServer } from '../createServer';
import { localUrl } from '../openContext';
import { OperatorError } from '../../foundations/OperatorError';
import type { Settings } from '../../foundations/settings';
import { subjects } from '../subjects';
import { heedNudges } from './nudges';

const sweepEveryMs = 3_600_000;
// Container runtimes kill a process ten seconds after asking it to stop.
const graceMs = 8000;

/** Resolves once it has been asked to stop and has answered the requests under way. */
export function serve(settings: Settings): Promise<string> {
  const { DATABASE_URL, DATA_DIR } = settings;
  if (DATABASE_URL) return serveUntilStopped(settings);
  // On SQLite, neither of two servers would hear of the other's changes.
  const ifTaken = `Another server or a restore is using DATA_DIR (${DATA_DIR}). Stop it, or set DATA_DIR to another folder.`;
  return withFolderLocked(DATA_DIR, ifTaken, () => {
    finishRestore(DATA_DIR);
    return serveUntilStopped(settings);
  });
}

async function serveUntilStopped(settings: Settings): Promise<string> {
  const { app, context } = await createServer({ settings });
  try {
    // The line below says it once, and without JSON.
    app.log.level = 'silent';
    await app.listen({ port: settings.PORT, host: settings.HOST });
    app.log.level = settings.LOG_LEVEL;
  } catch (error) {
    await app.close();
    throw listenError(error as NodeJS.ErrnoException, settings);
  }
  const askedToStop = Promise.race(['SIGINT', 'SIGTERM'].map((signal) => once(process, signal)));
  console.log(`Bible Study Notebook is running at ${localUrl(app, settings)}`);
  console.log(`Its data is in ${settings.DATABASE_URL ? 'PostgreSQL' : settings.DATA_DIR}`);

  let sweeping = sweep(context);
  const sweeper = setInterval(() => (sweeping = sweep(context)), sweepEveryMs);
  const stops = settings.DATABASE_URL ? [] : [scheduleBackups(context), heedNudges(context)];
  const notifying = keepNotifying(context);
  await askedToStop;
  // A terminal sends Ctrl+C to this process, and so may the script that started it.
  process.on('SIGINT', () => {}).on('SIGTERM', () => {});
  clearInterval(sweeper);
  for (const stop of stops) stop();
  setTimeout(() => process.exit(1), graceMs).unref();
  context.closing.abort();
  await Promise.all([sweeping, notifying]);
  await app.close();
  return 'Stopped';
}

async function sweep(context: Context): Promise<void> {
  for (const subject of subjects) {
    await subject.sweep?.(context).catch((err) => {
      context.log.error({ err, subject: subject.name }, 'Could not remove expired rows');
    });
  }
  context.eraseDeleted();
}

function listenError({ code }: NodeJS.ErrnoException, { HOST, PORT }: Settings): OperatorError {
  return new OperatorError(
    code === 'EADDRINUSE'
      ? `Port ${PORT} is in use. Stop what is using it, or set PORT to another.`
      : `Cannot listen on ${HOST}, port ${PORT} (${code}). Check HOST and PORT.`,
  );
}
