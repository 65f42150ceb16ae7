import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { S3mini } from 's3mini';

const [accessKeyId, secretAccessKey] = ['test', 'a test secret'];

export const hasSeaweedFs = (process.env.PATH ?? '')
  .split(delimiter)
  .some((folder) => existsSync(join(folder, 'weed')));

/** A throwaway S3 service. It stays on loopback, since its other ports ask for no keys. */
export async function startSeaweedFs() {
  const folder = mkdtempSync(join(tmpdir(), 'notebook-s3-'));
  const flags = ['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false', '-s3'];
  flags.push('-s3.port.iceberg=0', '-master.volumeSizeLimitMB=16', '-volume.max=200');
  const ports = new Map<string, number>();
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const name of [`${part}.port`, `${part}.port.grpc`]) {
      ports.set(name, await getPort({ host: '127.0.0.1' }));
      flags.push(`-${name}=${ports.get(name)}`);
    }
  }
  const weed = spawn('weed', ['server', `-dir=${folder}`, ...flags], {
    cwd: folder,
    stdio: 'ignore',
    env: { ...process.env, AWS_ACCESS_KEY_ID: accessKeyId, AWS_SECRET_ACCESS_KEY: secretAccessKey },
  });
  const ended = once(weed, 'exit');

  /** An empty bucket, as the settings that name it. */
  async function createBucket() {
    const endpoint = `http://127.0.0.1:${ports.get('s3.port')}/test-${randomUUID()}`;
    const bucket = new S3mini({ endpoint, accessKeyId, secretAccessKey, region: 'us-east-1' });
    while (!(await bucket.createBucket().catch(() => false))) {
      if (weed.exitCode !== null || weed.killed) throw new Error('SeaweedFS has ended');
      await pause(250);
    }
    return {
      S3_BUCKET_URL: endpoint,
      S3_ACCESS_KEY_ID: accessKeyId,
      S3_SECRET_ACCESS_KEY: secretAccessKey,
    };
  }

  return {
    createBucket,
    async stop() {
      weed.kill('SIGKILL');
      await ended;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
