import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { DatabaseKind } from '../foundations/db';

const clusterUrl = process.env.TEST_POSTGRES_URL ?? 'none';

export const hasPostgres = clusterUrl !== 'none';

export const testDatabases: DatabaseKind[] = hasPostgres ? ['sqlite', 'postgres'] : ['sqlite'];

/** An empty data folder and, for PostgreSQL, an empty database, as the settings that name them. */
export async function createTestDatabase(kind: DatabaseKind, cluster = clusterUrl) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'notebook-data-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const settings: { DATA_DIR: string; DATABASE_URL?: string } = { DATA_DIR };
  if (kind === 'postgres') {
    await administer(cluster, `create database ${name}`);
    settings.DATABASE_URL = new URL(name, cluster).href;
  }
  return {
    settings,
    async remove() {
      rmSync(DATA_DIR, { recursive: true, force: true });
      if (kind === 'postgres') await administer(cluster, `drop database ${name} with (force)`);
    },
  };
}

async function administer(cluster: string, statement: string) {
  const client = new pg.Client(cluster);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
