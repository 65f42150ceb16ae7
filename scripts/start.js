import { install } from './steps/install.js';

await install(() => import('./build.js'));
await import('../dist/cli.js');
