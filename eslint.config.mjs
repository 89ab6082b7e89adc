import { builtinModules } from 'node:module';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const firebase = {
  regex: '^(firebase|@firebase)($|[/-])',
  message: 'Only src/api imports Firebase.',
};
const storage = {
  regex: '^@react-native-async-storage/',
  message: 'Only src/storage imports AsyncStorage.',
};
const device = {
  regex:
    '^(expo|@bugsnag/|@notifee/|uuid$|@react-native-(clipboard|community|google-signin|vector-icons)/|react-native-(change-icon|config|device-info|haptic-feedback|localize|maps|nitro|permissions|quick|share|view-shot|vision-camera))',
  message: 'Only src/platform imports device libraries.',
};
const impure = {
  regex: `^(react|@react-|node:|(${builtinModules.join('|')})$)|/(src|functions|scripts)/`,
  message: 'domain/ is pure: no React, Node or outer layer.',
};
const pastHooks = {
  regex: '\\.\\./(api|storage)/',
  allowTypeImports: true,
  message: 'Screens and components reach the server and storage through a hook.',
};
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const tests = ['**/__tests__/**'];

export default tseslint.config(
  {
    ignores: [
      'android',
      'ios',
      '.cache',
      '.data',
      'functions/lib',
      'web/dist',
      'test-results',
      'playwright-report',
    ],
  },
  ...tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.js', ...tests], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: tests,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...forbid(firebase, storage, device),
      'no-console': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]',
          message: 'Colours live in src/theme.',
        },
        { selector: 'JSXText[value=/[A-Za-z]{2}/]', message: 'Text goes through i18next.' },
        {
          selector:
            'JSXAttribute[name.name=/^(label|title|hint|placeholder|accessibilityLabel|aria-label)$/] > Literal',
          message: 'Text goes through i18next.',
        },
      ],
    },
  },
  { files: ['src/theme/**/*.ts'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['src/{screens,components}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: forbid(firebase, storage, device, pastHooks),
  },
  { files: ['src/api/**/*.ts'], ignores: tests, rules: forbid(storage, device) },
  { files: ['src/storage/**/*.ts'], ignores: tests, rules: forbid(firebase, device) },
  { files: ['src/platform/**/*.{ts,tsx}'], ignores: tests, rules: forbid(firebase, storage) },
  { files: ['domain/**/*.ts'], ignores: tests, rules: forbid(firebase, device, impure) },
);
