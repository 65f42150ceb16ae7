import { execFile, type ChildProcess } from 'node:child_process';
import type { Context } from '../../../foundations/Context';
import { isBackupDue } from './dailyBackups';

// Not at once: after a restart every device reconnects.
const firstCheckMs = 60_000;
const checkEveryMs = 3_600_000;

/** Runs `daily-backup` as a process of its own, so that no request waits. Returns its stop. */
export function scheduleBackups({ settings, log, clock }: Context): () => void {
  let child: ChildProcess | undefined;
  let timer = settings.BACKUP_DAYS > 0 ? setTimeout(check, firstCheckMs) : undefined;

  function check() {
    timer = setTimeout(check, checkEveryMs);
    try {
      if (!child && isBackupDue(settings.DATA_DIR, clock.now())) backUp();
    } catch (err) {
      log.error({ err }, 'The daily backup failed');
    }
  }

  function backUp() {
    const args = [...process.execArgv, process.argv[1]!, 'daily-backup'];
    child = execFile(process.execPath, args, (error, outcome, problem) => {
      child = undefined;
      if (!error) log.info(outcome.trim());
      else if (!error.killed) log.error({ problem: problem.trim() }, 'The daily backup failed');
    });
  }

  return () => {
    clearTimeout(timer);
    child?.kill();
  };
}
