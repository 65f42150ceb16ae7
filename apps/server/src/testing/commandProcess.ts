import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../foundations/settings';
import { TestCaller } from './TestCaller';

export { buildServer } from '../../../../scripts/steps/buildServer.js';

const builtCommand = fileURLToPath(new URL('../../../../dist/cli.js', import.meta.url));

/** The built command as a process of its own. Call `buildServer` first. */
export function spawnCommand(args: string[], settings: Environment, nodeArgs: string[] = []) {
  const child = spawn(process.execPath, [...nodeArgs, builtCommand, ...args], {
    env: { PORT: '0', RATE_LIMIT: 'off', ...settings },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([status]) => ({ status, ...output }));
  return { child, output, ended };
}

export async function startServerProcess(settings: Environment, nodeArgs: string[] = []) {
  const { child, output, ended } = spawnCommand([], settings, nodeArgs);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /running at (\S+)\n/.exec(output.stdout)?.[1];
      if (address) resolve(address);
    });
    void ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  return Object.assign(new TestCaller(url), {
    pid: child.pid!,
    output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  });
}
