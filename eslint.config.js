const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Production code must not import from dev/, test/ or bench/.',
};
const NATIVE_ADAPTERS = {
  group: ['@Services/Native/*', '**/Native/*'],
  message: 'Only entry points import native adapters. Use the injected service.',
};
const OUTER_LAYERS = {
  regex:
    '^(@(Components|Constants|Contexts|Database|Hooks|Locales|Routes|Screens|Services|Store|UseCases)/|react|expo|\\.\\./\\.\\./)',
  message: 'Domain imports no other layer, React or React Native.',
};

const STRAY_SPACE = {
  selector: 'JSXExpressionContainer > Literal[value=" "], JSXText[value=/^ +$/]',
  message: 'A space between elements is text, which crashes a phone outside Text.',
};

function restrictImports(...patterns) {
  const paths = [{ name: 'date-fns', message: 'Import each function from its own module.' }];
  return { 'no-restricted-imports': ['error', { paths, patterns }] };
}

module.exports = [
  { ignores: ['**/dist', '**/.expo', '**/migrations', 'ios', 'android', 'test-results'] },
  ...expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: { 'simple-import-sort/imports': 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['App.tsx', 'app/**'],
    rules: {
      ...restrictImports(DEVELOPMENT_CODE, NATIVE_ADAPTERS),
      'no-console': 'error',
      'no-restricted-syntax': ['error', STRAY_SPACE],
    },
  },
  { files: ['index.ts', 'app/Services/Native/**'], rules: restrictImports(DEVELOPMENT_CODE) },
  { files: ['app/Domain/**'], rules: restrictImports(DEVELOPMENT_CODE, OUTER_LAYERS) },
];
