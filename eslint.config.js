const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Top to bottom. A layer imports only from itself and the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'lib', 'db', 'constants', 'core'];
const DEVICE_PACKAGES = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-*'];

const noParentPaths = { group: ['../*'], message: 'Import from other folders with "@/".' };
const folders = (names) => names.map((name) => `@/${name}/*`);
const forbid = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [noParentPaths, { group, message }] }] },
});

module.exports = defineConfig([
  { ignores: ['dist', 'coverage', 'drizzle', 'ios', 'android', '.expo'] },
  expo,
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    // The type checker answers these for TypeScript, and several times faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'react/jsx-no-literals': 'error',
    },
  },
  // jest.mock() factories and modules reloaded after a simulated kill need require().
  { files: ['__tests__/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  ...LAYERS.map((layer, index) =>
    forbid(
      [`${layer}/**`],
      folders([...LAYERS.slice(0, index), 'server']),
      'Imports point down: see docs/architecture.md.',
    ),
  ),
  forbid(
    ['components/ui/**'],
    [...folders(['app', 'server', 'db', 'components']), '!@/components/ui'],
    'The UI kit knows no feature.',
  ),
  forbid(
    ['core/**'],
    [...folders([...LAYERS.slice(0, -1), 'server', 'locales']), ...DEVICE_PACKAGES, 'node:*'],
    'core/ is pure, and shared by the phone and the server.',
  ),
  forbid(
    ['server/**'],
    [...folders([...LAYERS.slice(0, -1), 'locales']), ...DEVICE_PACKAGES],
    'The server shares only core/ with the app.',
  ),
]);
