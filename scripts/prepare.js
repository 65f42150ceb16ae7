import { resolve } from 'node:path';
import { install } from './steps/install.js';
import { root } from './steps/run.js';
import { unlinkTemporaryClone } from './steps/unlinkTemporaryClone.js';

// npm runs this before packing, from a checkout or a git URL, but also after installing in a checkout.
const { npm_command: command, INIT_CWD: calledFrom = '' } = process.env;
if (command === 'pack' || command === 'publish' || !resolve(calledFrom).startsWith(resolve(root))) {
  unlinkTemporaryClone();
  await install(() => import('./build.js'));
}
