import getPort from 'get-port';
import { execFile } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const debianHome = '/usr/lib/postgresql';

export const howToInstallPostgres =
  'Install PostgreSQL ("apt-get install postgresql", or "brew install postgresql") so that initdb is on PATH.';

export function findPostgres(): string | undefined {
  const versions = existsSync(debianHome) ? readdirSync(debianHome).sort().reverse() : [];
  return [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.map((version) => join(debianHome, version, 'bin')),
  ].find((folder) => ['initdb', 'pg_ctl'].every((name) => existsSync(join(folder, name))));
}

/** A throwaway PostgreSQL on loopback. Only a benchmark needs it to be `durable`. */
export async function startPostgresCluster(bin: string, { durable = false } = {}) {
  const user = await unprivilegedUser();
  // Root's own temporary folder may be closed to that user.
  const folder = mkdtempSync(join(user ? '/tmp' : tmpdir(), 'notebook-postgres-'));
  if (user) chownSync(folder, user.uid, user.gid);
  const tool = (name: string, ...args: string[]) =>
    run(join(bin, name), ['-D', join(folder, 'data'), ...args], { ...user, cwd: folder });

  await tool('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  const port = await getPort({ host: '127.0.0.1' });
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -N 200 ${durable ? '' : '-F'}`;
  await tool('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async stop() {
      await tool('pg_ctl', 'stop', '-m', 'immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

// PostgreSQL refuses to run as root.
async function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = async (flag: string) => {
    const { stdout } = await run('id', [flag, 'postgres']).catch(() => run('id', [flag, 'nobody']));
    return Number(stdout);
  };
  return { uid: await id('-u'), gid: await id('-g') };
}
