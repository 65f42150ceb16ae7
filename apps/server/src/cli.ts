#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { runCommand } from './assembly/command/runCommand';
import { OperatorError } from './foundations/OperatorError';

const WEB_DIR = process.env.WEB_DIR || fileURLToPath(new URL('web', import.meta.url));

try {
  console.log(await runCommand(process.argv.slice(2), { ...process.env, WEB_DIR }));
} catch (error) {
  // An error with a code comes from the system or a database. Any other is a bug, shown whole.
  const expected = error instanceof OperatorError || (error instanceof Error && 'code' in error);
  console.error(expected ? error.message : error);
  process.exitCode = 1;
}
