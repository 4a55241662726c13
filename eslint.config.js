const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SOURCE_FILES = ['{contract,server,mobile,dev,scripts}/**/*.{ts,tsx}'];

const HERMES_MESSAGE = 'Hermes does not implement it.';
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

function createImportBoundary(workspace, forbiddenWorkspaces, extraPatterns) {
  const names = [...forbiddenWorkspaces, 'scripts', '__tests__'].join('|');
  const boundaryPattern = {
    regex: `^(@rugiada/|(\\.\\./)+)(${names})(/|$)`,
    message: `${workspace} may import no workspace other than contract.`,
  };
  return {
    files: [`${workspace}/**`],
    rules: {
      'no-restricted-imports': ['error', { patterns: [boundaryPattern, ...extraPatterns] }],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/android/', 'mobile/ios/', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      // TypeScript and Jest resolve imports; these rules would only repeat that work.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@rugiada/**', group: 'external' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-empty': 'error',
      // Playwright requires an object pattern as the first parameter of a fixture.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: SOURCE_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['mobile/**', 'contract/**'],
    rules: { 'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES] },
  },
  createImportBoundary('contract', ['server', 'mobile', 'dev'], []),
  createImportBoundary('server', ['mobile', 'dev'], []),
  createImportBoundary(
    'mobile',
    ['server', 'dev'],
    [
      { regex: '^@date-fns/tz', message: HERMES_MESSAGE },
      {
        regex: '^(date-fns|date-fns/locale|@expo/vector-icons|@expo-google-fonts/inter)$',
        message: 'Import the subpath. Metro bundles everything that an index module exports.',
      },
    ]
  ),
]);
