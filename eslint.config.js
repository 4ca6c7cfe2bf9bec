import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tooling = {
  regex: '^(\\.\\./)+(dev|test)/',
  message: 'Product code never imports dev/ or test/.',
};
const workspace = name => ({
  regex: `^(@ropeline/|(\\.\\./)+)${name}/`,
  message: 'The app and the server share code through core/ only.',
});
const appFolders = (...names) => ({
  regex: `^(\\.\\./)+(${names.join('|')})/`,
  allowTypeImports: true,
  message: 'Imports run one way, down from the screens.',
});
const forbid = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', {patterns: [tooling, ...patterns]}],
  },
});

export default defineConfig(
  globalIgnores([
    '**/dist',
    'app/android',
    'app/ios',
    'screens',
    'test-results',
    'playwright-report',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['{core,server,app}/src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['server/src/**/*.ts'],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {'@typescript-eslint/no-floating-promises': 'error'},
  },
  {
    files: ['app/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    // Metro, Babel and Jest load these as CommonJS.
    files: ['app/*.js', 'app/test/**'],
    languageOptions: {globals: globals.jest},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  forbid(['core/src/**'], workspace('app'), workspace('server'), {
    regex: '^(node:|react)',
    message: 'core/ is pure: no I/O and no screens.',
  }),
  forbid(['server/src/**'], workspace('app')),
  forbid(['app/*.tsx', 'app/{src,web}/**'], workspace('server')),
  forbid(['app/src/components/**'], workspace('server'), appFolders('screens')),
  forbid(
    ['app/src/{api,constants,db,printing,store,sync,utils}/**'],
    workspace('server'),
    appFolders('screens', 'components', 'navigation'),
  ),
);
