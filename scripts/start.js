import { install } from './steps/install.js';

install();
await import('./build.js');
await import('../dist/cli.js');
