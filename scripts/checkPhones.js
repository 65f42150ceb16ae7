import { expoEnv, mobile, runOrExit } from './steps/run.js';

// Catches imports that only the web accepts. Hermes' compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
runOrExit(
  `npx expo export --platform ios --platform android --output-dir ../../dist/phones ${bytecode}`,
  {
    cwd: mobile,
    env: { ...expoEnv, CI: '1' },
  },
);
