import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();
const server = 'apps/server/src';
const app = 'apps/mobile/src';

async function rulesBrokenBy(filePath: string, code: string) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(({ ruleId }) => ruleId);
}

test.each([
  ['packages/model/src/probe.ts', '@notebook/formats'],
  ['packages/model/src/probe.ts', 'node:fs'],
  ['packages/formats/src/probe.ts', '@notebook/client'],
  ['packages/formats/src/probe.ts', 'expo-file-system'],
  ['packages/client/src/probe.ts', '@notebook/server'],
  ['packages/client/src/probe.ts', '@notebook/mobile'],
  ['packages/client/src/probe.ts', 'react'],
  [`${server}/probe.ts`, '@notebook/client'],
  [`${app}/ui/probe.ts`, '@notebook/client'],
])('%s may not import %s', async (file, name) => {
  expect(await rulesBrokenBy(file, `import '${name}';`)).toContain('no-restricted-imports');
});

test.each([
  [`${server}/foundations/probe.ts`, '../subjects/live/liveRoute'],
  [`${server}/subjects/auth/probe.ts`, '../../assembly/logOptions'],
  [`${server}/subjects/groups/probe.ts`, '../friends/storedAddress'],
  [`${app}/ui/probe.ts`, '@/components/client'],
  [`${app}/components/probe.ts`, '@/features/themes'],
  [`${app}/platform/probe.ts`, '@/features/themes'],
  [`${app}/features/lists/probe.ts`, '@/features/themes'],
])('%s may not reach up or across to %s', async (file, path) => {
  expect(await rulesBrokenBy(file, `import '${path}';`)).toContain('import-x/no-restricted-paths');
});

test('a cycle is refused, even through types alone', async () => {
  const code = "import type { Context } from './Context';\nexport type Clock = Context;";
  expect(await rulesBrokenBy(`${server}/foundations/Clock.ts`, code)).toEqual([
    'import-x/no-cycle',
  ]);
});

test('only the platform layer and the kit may ask which platform it is', async () => {
  const code = 'export const name = Platform.OS;';
  expect(await rulesBrokenBy(`${app}/components/probe.ts`, code)).toEqual([
    'no-restricted-properties',
  ]);
  expect(await rulesBrokenBy(`${app}/components/probe.web.ts`, '')).toEqual([
    'no-restricted-syntax',
  ]);
  expect(await rulesBrokenBy(`${app}/platform/probe.web.ts`, code)).toEqual([]);
});

test.each([
  [`${app}/features/notebook/probe.ts`, 'workspace.replica', 'no-restricted-properties'],
  [`${app}/platform/probe.ts`, '({ replica }) => replica', 'no-restricted-properties'],
  ['packages/client/src/stores/probe.ts', 'workspace.replica.records', 'no-restricted-syntax'],
])('%s may not reach %s', async (file, code, rule) => {
  expect(await rulesBrokenBy(file, `export default ${code};`)).toContain(rule);
});
