import { buildSync } from 'esbuild';
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { AppBuild } from '../../sync/support/Device';

const releaseCommit = '5ce483b';

const root = fileURLToPath(new URL('../../..', import.meta.url));
// Inside node_modules, where the release's libraries are found and no tool looks for source.
const cache = join(root, 'node_modules/.cache/released');
const bundle = join(cache, `${releaseCommit}.mjs`);

export const hasReleasedApp =
  spawnSync('git', ['cat-file', '-e', `${releaseCommit}:packages`], { cwd: root }).status === 0;

export const releasedAppMissing =
  `Left out: every test with the app of release ${releaseCommit}, because that commit is not ` +
  'here. Use a git clone with its history (git fetch --unshallow).';

/** The client as it was released, built from git. */
export async function loadReleasedApp(): Promise<AppBuild> {
  if (!existsSync(bundle)) buildBundle();
  return import(pathToFileURL(bundle).href);
}

function buildBundle() {
  mkdirSync(cache, { recursive: true });
  const scratch = mkdtempSync(join(cache, 'building-'));
  try {
    const archive = join(scratch, 'release.tar');
    execFileSync('git', ['archive', '-o', archive, releaseCommit, 'packages'], { cwd: root });
    execFileSync('tar', ['-xf', 'release.tar'], { cwd: scratch });
    const sourceOf = (name: string) => join(scratch, 'packages', name, 'src');
    const outfile = join(scratch, 'app.mjs');
    buildSync({
      stdin: {
        contents: "export * from './index'; export * from './testing';",
        resolveDir: sourceOf('client'),
      },
      alias: { '@notebook/model': sourceOf('model'), '@notebook/formats': sourceOf('formats') },
      packages: 'external',
      bundle: true,
      format: 'esm',
      outfile,
    });
    // Test files run side by side, and none may find half a bundle.
    renameSync(outfile, bundle);
  } finally {
    rmSync(scratch, { recursive: true });
  }
}
