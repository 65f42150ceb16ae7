import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';

/** Leaves out the files that are merely imported, on the way through an index. */
const onlyWhatIsUsed = {
  name: 'only what is used',
  setup({ onResolve, resolve }) {
    onResolve({ filter: /./ }, async ({ path, kind, resolveDir, pluginData }) => {
      if (pluginData) return undefined;
      if (!/^(\.|@notebook\/)/.test(path)) return { external: true, sideEffects: false };
      const found = await resolve(path, { kind, resolveDir, pluginData: true });
      return { path: found.path, sideEffects: false };
    });
  },
};

test('the version follows the scanner (to renew it: npx vitest run derivationVersion -u)', async () => {
  const { outputFiles } = await build({
    stdin: {
      contents: `export * from './SegmentWriter'; export * from '../matching/Searchable';`,
      resolveDir: import.meta.dirname,
    },
    bundle: true,
    write: false,
    format: 'esm',
    minifyWhitespace: true,
    plugins: [onlyWhatIsUsed],
  });
  const code = outputFiles[0].text;
  for (const part of ['function scanNote', 'function foldText', 'Apocalipse']) {
    expect(code.includes(part), part).toBe(true);
  }
  const hash = createHash('sha256').update(code).digest('hex').slice(0, 12);
  await expect(
    `/** Written by its test, from the code that scans and folds notes. A new one rebuilds the index. */
export const derivationVersion = '${hash}';
`,
  ).toMatchFileSnapshot('./derivationVersion.ts');
});
