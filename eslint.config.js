import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import { readdirSync } from 'node:fs';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'tests/**'];
const app = 'apps/mobile/src';
const server = 'apps/server/src';
// From the ground up.
const subjects =
  'documents catalogue auth live relations groups attachments friends safety account notifications'.split(
    ' ',
  );
const features = readdirSync(new URL(`${app}/features`, import.meta.url));
const platformCode = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', 'node:*'];
const noReplica = { property: 'replica', message: 'Screens go through a store.' };
const noLocaleCompare = { property: 'localeCompare', message: 'Slow on Hermes: use compareNames.' };

function forbidImports(folder, group) {
  return {
    files: [`${folder}/**`],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', 'apps/mobile/{android,ios}', 'test-results'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'apps/mobile' })],
    },
    rules: {
      'no-undef': 'off',
      'import-x/no-cycle': ['error', { ignoreExternal: true, includeTypes: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },

  // Imports run one way: mobile → client → formats → model ← server.
  forbidImports('packages/model', [...platformCode, '@notebook/*']),
  forbidImports('packages/formats', [...platformCode, '@notebook/*', '!@notebook/model']),
  forbidImports('packages/client', [...platformCode, '@notebook/server', '@notebook/mobile']),
  forbidImports('apps/server', ['@notebook/*', '!@notebook/model']),
  forbidImports(`${app}/ui`, ['@notebook/client', '@notebook/formats']),

  {
    files: [`${server}/**`],
    ignores: tests,
    rules: {
      // Within the server: assembly → subjects → foundations. A subject imports only lower ones.
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: `${server}/foundations`, from: `${server}/subjects` },
            { target: [`${server}/foundations`, `${server}/subjects`], from: `${server}/assembly` },
            ...subjects.map((subject, floor) => ({
              target: `${server}/subjects/${subject}`,
              from: `${server}/subjects`,
              except: subjects.slice(0, floor + 1).map((lower) => `./${lower}`),
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: tests,
    plugins: { 'react-hooks': reactHooks, i18next },
    rules: {
      'no-restricted-properties': ['error', noReplica, noLocaleCompare],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value=react] > [imported.name=useEffectEvent]',
          message: 'It goes stale inside an observer. Use ui/useEffectEvent.',
        },
      ],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          // Keys, routes and punctuation are no words.
          words: { exclude: [/^[a-z/][\w./?=-]*$/, /^\P{L}*$/u] },
          'jsx-attributes': { include: ['label', 'title', 'message', 'placeholder', 'aria-label'] },
        },
      ],
      // Within the app: app → features → components → ui. A feature imports no other feature.
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: `${app}/ui`, from: [`${app}/components`, `${app}/features`] },
            { target: [`${app}/components`, `${app}/platform`], from: `${app}/features` },
            {
              target: ['ui', 'components', 'platform', 'features'].map((name) => `${app}/${name}`),
              from: `${app}/later`,
            },
            ...features.map((feature) => ({
              target: `${app}/features/${feature}`,
              from: `${app}/features`,
              except: [`./${feature}`],
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: [...tests, `${app}/{platform,ui}/**`, `${app}/features/editor/surface/**`],
    rules: {
      'no-restricted-properties': ['error', { object: 'Platform' }, noReplica, noLocaleCompare],
    },
  },
  {
    files: ['packages/**'],
    ignores: tests,
    rules: { 'no-restricted-properties': ['error', noLocaleCompare] },
  },
  {
    files: ['packages/client/src/{stores,workspace}/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression:matches([object.name=replica], [object.property.name=replica]) > .property',
          'VariableDeclarator:matches([init.name=replica], [init.property.name=replica]) > ObjectPattern > Property > .key',
        ].map((member) => ({
          selector: `${member}[name=/^(records|reconciler|position|shares)$/]`,
          message: "This is for sync. Stores use the replica's methods.",
        })),
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.web.{ts,tsx}'],
    ignores: [`${app}/{platform,ui}/**`, `${app}/features/editor/surface/**`],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Web twins live in platform/, ui/ or the text surface.' },
      ],
    },
  },
  {
    files: [...tests, 'apps/mobile/**/*.js'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
