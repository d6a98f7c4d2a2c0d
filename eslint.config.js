const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each directory with the directories under `src/` that it must not import. */
const FORBIDDEN_IMPORTS = {
  domain: ['presenters', 'background', 'storage', 'services', 'store', 'hooks', 'components'],
  presenters: ['background', 'storage', 'services', 'store', 'hooks', 'components'],
  background: ['storage', 'services', 'store', 'hooks', 'components'],
  storage: ['services', 'store', 'hooks', 'components'],
  services: ['store', 'hooks', 'components'],
  store: ['hooks', 'components'],
  hooks: ['components'],
};
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const layerZones = Object.entries(FORBIDDEN_IMPORTS).map(([directory, forbiddenDirectories]) => ({
  target: `./src/${directory}`,
  from: forbiddenDirectories.map((forbiddenDirectory) => `./src/${forbiddenDirectory}`),
}));
const toolingZone = { target: ['./index.ts', './app', './src'], from: ['./dev', './test'] };

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', 'coverage', 'test-results', '**/.expo'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    // The dev panel exists to mutate the stand-ins that it receives.
    files: ['dev/panel/**'],
    rules: { 'react-hooks/immutability': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, toolingZone] }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks Object.groupBy.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks Map.groupBy.' },
        { object: 'Array', property: 'fromAsync', message: 'Hermes lacks Array.fromAsync.' },
        ...['RelativeTimeFormat', 'ListFormat', 'Locale', 'DisplayNames', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, message: `Hermes lacks Intl.${property}.` }),
        ),
      ],
      'no-restricted-imports': [
        'error',
        ...['date-fns', '@expo/vector-icons'].map((name) => ({
          name,
          message: 'Import by subpath: the package index adds every module to the bundle.',
        })),
      ],
    },
  },
  {
    files: ['src/{domain,presenters,background}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['date-fns'],
          patterns: [
            {
              regex: '^(react|expo|joi|@react-native)',
              message: 'This directory also runs in JavaScriptCore, outside React Native.',
            },
          ],
        },
      ],
    },
  },
]);
