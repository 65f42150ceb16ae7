import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { root } from './run.js';

const notAnInput = /^(node_modules|dist|testing|ios|android|\.expo)$|\.test\.tsx?$/;

/** Does `work` only if the inputs (paths from the root) or settings differ from the stamp's. */
export async function unlessCurrent({ stamp, inputs, settings = [] }, work) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of inputs.flatMap(filesUnder))
    hash.update(file).update(readFileSync(join(root, file)));
  const fingerprint = hash.digest('hex');
  const stampPath = join(root, stamp);
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === fingerprint) return;

  rmSync(stampPath, { force: true });
  await work();
  mkdirSync(dirname(stampPath), { recursive: true });
  writeFileSync(stampPath, fingerprint);
}

function filesUnder(path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path))
    .filter((name) => !notAnInput.test(name))
    .sort()
    .flatMap((name) => filesUnder(`${path}/${name}`));
}
