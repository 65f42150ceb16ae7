import { copyFileSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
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

// On a phone the editor's page has its fonts beside it.
const exported = join(root, 'dist/phones');
const { fileMetadata } = JSON.parse(readFileSync(join(exported, 'metadata.json'), 'utf8'));
for (const { path } of fileMetadata.ios.assets.filter(({ ext }) => ext === 'ttf')) {
  copyFileSync(join(exported, path), join(exported, 'www.bundle', `${basename(path)}.ttf`));
}

// The editor's own tests once more, against the page that phones get, behind a slow bridge.
// The app's side of that bridge is bundled, as Playwright cannot load the JSON that it imports.
runOrExit(
  'npx esbuild tests/acceptance/support/PhoneEditor.ts --bundle --platform=node ' +
    '--log-level=error --outfile=dist/phones/PhoneEditor.cjs',
);
runOrExit('npx playwright test surface', { env: { PHONES_EXPORT: exported } });
