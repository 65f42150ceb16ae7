import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { root } from './run.js';

/**
 * For `npm install --global GIT_URL`, npm links its temporary clone into the place where the package
 * is about to be unpacked, and then deletes the clone. An empty folder there gives a real install.
 */
export function unlinkTemporaryClone() {
  const { npm_config_global_prefix: prefix, npm_package_name: name } = process.env;
  if (!prefix || !root.includes('_cacache')) return;
  const place = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', name);
  if (!existsSync(place) || realpathSync(place) !== resolve(root)) return;
  unlinkSync(place);
  mkdirSync(place);
}
