import { findPostgres, howToInstallPostgres, startPostgresCluster } from './postgresCluster';

/** Starts the one PostgreSQL of a test run, unless `TEST_POSTGRES_URL` names one or is `none`. */
export default async function globalSetup() {
  if (process.env.TEST_POSTGRES_URL) return;
  const bin = findPostgres();
  if (!bin) {
    const message = `Left out: every server suite "on postgres", two instances, and the move to PostgreSQL. ${howToInstallPostgres}`;
    if (process.env.CI === 'true') throw new Error(message);
    return console.warn(message);
  }
  const cluster = await startPostgresCluster(bin);
  process.env.TEST_POSTGRES_URL = cluster.url;
  return cluster.stop;
}
