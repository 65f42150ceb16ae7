import { buildServer } from './steps/buildServer.js';
import { buildWeb } from './steps/buildWeb.js';

await buildServer();
await buildWeb();
