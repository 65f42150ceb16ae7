#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { createServer } from './createServer';
import { localUrl } from './openContext';
import { readSettings } from './settings';

const settings = readSettings({
  WEB_DIR: fileURLToPath(new URL('web', import.meta.url)),
  ...process.env,
});
const { app } = await createServer({ settings });
await app.listen({ port: settings.PORT, host: settings.HOST });
console.log(`Bible Study Notebook is at ${localUrl(app, settings)}`);
