import { root } from './run.js';
import { unlessCurrent } from './unlessCurrent.js';

const inputs = [
  'apps/server',
  'packages/model',
  'package.json',
  'package-lock.json',
  'scripts/steps',
];

/** One file starts much faster than thousands. Only native modules stay outside it. */
export function buildServer() {
  return unlessCurrent({ stamp: 'dist/server.stamp', inputs }, async () => {
    const { build } = await import('esbuild');
    await build({
      absWorkingDir: root,
      entryPoints: ['apps/server/src/cli.ts'],
      outfile: 'dist/cli.js',
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      // V8 keeps the source in memory. Names stay, for stack traces.
      minifyWhitespace: true,
      lineLimit: 200,
      external: ['better-sqlite3', '@node-rs/argon2', 'pg-native'],
      // The CommonJS dependencies call `require` for Node's own modules.
      banner: {
        js: "import { createRequire as requireFrom } from 'node:module';\nconst require = requireFrom(import.meta.url);",
      },
    });
  });
}
