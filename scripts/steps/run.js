import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const mobile = join(root, 'apps/mobile');

export const expoEnv = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

// Under `npm install --global` or `npm pack --dry-run`, npm and npx would inherit those options.
const localNpm = { npm_config_global: 'false', npm_config_dry_run: 'false' };

/** Runs a command line, and returns whether it succeeded. A `quiet` one speaks only if it fails. */
export function run(command, { cwd = root, env = {}, quiet = false } = {}) {
  const { status, stdout, stderr } = spawnSync(command, {
    cwd,
    env: { ...process.env, ...localNpm, ...env },
    shell: true,
    stdio: quiet ? 'pipe' : 'inherit',
  });
  if (quiet && status !== 0) console.error(`${stdout}${stderr}`);
  return status === 0;
}

/** Starts a command beside other work. Resolves to whether it succeeded, and to what it printed. */
export async function runAside(command, { cwd = root } = {}) {
  // A pipe would fill up while `run` blocks this process.
  const folder = mkdtempSync(join(tmpdir(), 'notebook-output-'));
  const log = openSync(join(folder, 'log'), 'w');
  const env = { ...process.env, ...localNpm };
  const child = spawn(command, { cwd, env, shell: true, stdio: ['ignore', log, log] });
  closeSync(log);
  const [status] = await once(child, 'exit');
  const output = readFileSync(join(folder, 'log'), 'utf8');
  rmSync(folder, { recursive: true });
  return { succeeded: status === 0, output };
}

export function runOrExit(command, options) {
  if (!run(command, options)) fail(`Stopped, because this failed: ${command}`);
}

export function fail(message) {
  console.error(message);
  process.exit(1);
}
