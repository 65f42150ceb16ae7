import { spawn } from 'node:child_process';
import { install } from './steps/install.js';
import { expoEnv, mobile, root, runOrExit } from './steps/run.js';

await install();

const port = process.env.PORT ?? '3000';

// A phone reaches this machine over the local network, and Metro serves the web app from its own port.
const env = { HOST: '0.0.0.0', CORS_ORIGINS: '*', DATA_DIR: `${root}data`, ...process.env };
const server = spawn(
  process.execPath,
  ['node_modules/tsx/dist/cli.mjs', 'watch', '--clear-screen=false', 'apps/server/src/cli.ts'],
  {
    cwd: root,
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  },
);
process.on('exit', () => server.kill());

// Metro keeps the terminal, for its QR code and its keys.
runOrExit('npx expo start --dev-client', {
  cwd: mobile,
  env: { ...expoEnv, EXPO_PUBLIC_DEV_SERVER_PORT: port },
});
process.exit();
