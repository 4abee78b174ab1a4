import antfu from '@antfu/eslint-config';

// The preset calls Object.groupBy, which Node 20 lacks.
Object.groupBy ??= (items, keyOf) => [...items].reduce((groups, item, index) => {
  (groups[keyOf(item, index)] ??= []).push(item);
  return groups;
}, {});

const TESTS = ['**/*.test.ts', '**/*.test.tsx', '**/testing/**', 'e2e/**', 'bench/**'];

function forbidImports(files, group, message) {
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] } };
}

const SWITCH = ['@light-timer/switch', '**/switch/src/**', 'astronomy-engine'];
const APP = ['@light-timer/app', '**/app/src/**', '@/*'];

export default antfu(
  {
    react: true,
    typescript: true,
    markdown: false,
    stylistic: { indent: 2, quotes: 'single', semi: true },
    ignores: ['**/fixtures/**', 'app/src/uniwind-types.d.ts'],
  },
  {
    rules: {
      'max-params': ['error', 3],
      'ts/consistent-type-definitions': ['error', 'type'],
      'node/prefer-global/process': 'off',
      'react-refresh/only-export-components': 'off',
      // A regular expression reads best where it is used.
      'e18e/prefer-static-regex': 'off',
      // Its fix turns a list of random values into one value repeated.
      'e18e/prefer-array-fill': 'off',
      // Hermes may lack these.
      'e18e/prefer-array-to-sorted': 'off',
      'e18e/prefer-array-to-reversed': 'off',
    },
  },
  { files: TESTS, rules: { 'max-params': 'off' } },
  { files: ['scripts/**', 'bench/**', 'switch/src/cli/**'], rules: { 'no-console': 'off', 'antfu/no-top-level-await': 'off' } },
  { files: ['app/src/translations/*.json'], rules: { 'jsonc/sort-keys': 'error' } },
  forbidImports(['protocol/**'], [...SWITCH, ...APP, 'node:*'], 'The protocol is pure and depends on neither side.'),
  forbidImports(['switch/**'], APP, 'The switch knows nothing of the app.'),
  forbidImports(['app/src/**'], SWITCH, 'The app computes no schedule; it asks the switch.'),
  forbidImports(
    ['app/src/sync/**'],
    [...SWITCH, 'react', 'react-native', 'expo*', '@/features/*', '@/components/*'],
    'sync is handed what it needs, and has no React.',
  ),
  forbidImports(
    ['app/src/features/**', 'app/src/components/**'],
    [...SWITCH, 'expo/fetch'],
    'A screen makes no request; it goes through sync.',
  ),
);
