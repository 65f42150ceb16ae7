import { findPostgres, howToInstallPostgres, startPostgresCluster } from './postgresCluster';
import { hasSeaweedFs } from './testBuckets';

/** Starts the one PostgreSQL of a test run, unless `TEST_POSTGRES_URL` names one or is `none`. */
export default async function globalSetup() {
  if (!hasSeaweedFs) {
    leaveOut(
      'the suite "photos in S3". Install SeaweedFS ("micromamba install -c conda-forge seaweedfs") so that weed is on PATH.',
    );
  }
  if (process.env.TEST_POSTGRES_URL) return;
  const bin = findPostgres();
  if (!bin) {
    return leaveOut(
      `every server suite "on postgres", two instances, and the move to PostgreSQL. ${howToInstallPostgres}`,
    );
  }
  const cluster = await startPostgresCluster(bin);
  process.env.TEST_POSTGRES_URL = cluster.url;
  return cluster.stop;
}

function leaveOut(what: string) {
  if (process.env.CI === 'true') throw new Error(`Left out: ${what}`);
  console.warn(`Left out: ${what}`);
}
