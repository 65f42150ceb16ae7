import { spawnSync } from 'node:child_process';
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

export function runOrExit(command, options) {
  if (!run(command, options)) fail(`Stopped, because this failed: ${command}`);
}

export function fail(message) {
  console.error(message);
  process.exit(1);
}
