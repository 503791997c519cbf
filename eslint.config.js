const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');
const typescript = require('typescript-eslint');

/** A layer may import only the layers after it. `domain`, `artwork`, `theme` and `i18n` are last. */
const LAYERS = [
  ['app'],
  ['features'],
  ['components'],
  ['store'],
  ['backup', 'documents', 'reminders', 'widgets'],
  ['photos'],
  ['db'],
  ['services'],
  ['artwork', 'i18n'],
  ['theme'],
  ['domain'],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports must point down the layers in docs/architecture.md.',
}));

const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'A feature must not import another feature. Move shared code to src/components.',
}));

const releaseZone = {
  target: ['./src', './index.tsx', './modules'],
  from: ['./dev', './test', './e2e', './bench'],
  message: 'Release code must not import development or test code.',
};

/** Packages, then aliases, then relative paths, each group in alphabetical order. */
const importOrder = {
  groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
  pathGroups: [
    // Notifee reads its native module on import, so the fake must be evaluated first.
    { pattern: '@test/fakes/notifeeNativeModule', group: 'external', position: 'before' },
    { pattern: '{@,@test}/**', group: 'internal' },
    { pattern: './**', group: 'sibling', position: 'after' },
  ],
  pathGroupsExcludedImportTypes: [],
  distinctGroup: false,
  'newlines-between': 'always',
  alphabetize: { order: 'asc', caseInsensitive: true },
  named: true,
};

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'android', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      // `require` defers the evaluation of a locale, and of the dev entry's two sets of services.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.json$', '[sS]ervices$'] }],
      // An async function without await turns a synchronous throw into a rejection.
      '@typescript-eslint/require-await': 'off',
      'import/order': ['error', importOrder],
      curly: ['error', 'multi-line'],
      // TypeScript already checks what these rules check, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'modules/**/*.ts', 'index.tsx'],
    ignores: ['**/*.test.{ts,tsx}'],
    plugins: { i18next },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, releaseZone] },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', 'title', 'subtitle', 'message', 'placeholder', '.*[hH]int'],
          },
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
    },
  },
]);
