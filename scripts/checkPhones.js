import { join } from 'node:path';
import { expoEnv, mobile, root, runOrExit } from './steps/run.js';

// Catches imports that only the web accepts. Hermes' compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
runOrExit(
  `npx expo export --platform ios --platform android --output-dir ../../dist/phones ${bytecode}`,
  {
    cwd: mobile,
    env: { ...expoEnv, CI: '1' },
  },
);

// The editor's own tests once more, against the page that phones get, behind a slow bridge.
runOrExit('npx playwright test surface', {
  env: { PHONE_EDITOR: join(root, 'dist/phones/www.bundle') },
});
