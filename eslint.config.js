const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');

const FIREBASE = {
  regex: '^(firebase|@firebase|firebase-admin|firebase-functions)(/|$)',
  message: 'Reach Firebase through services/.',
};
const DEVICE = {
  regex:
    '^(expo-(apple-authentication|calendar|file-system|image-manipulator|image-picker|linking|local-authentication|location|screen-capture|secure-store|sharing)|@react-native-(async-storage|clipboard|community|google-signin))(/|$)',
  message: 'Reach the device through services/.',
};
const REACT = { regex: '^react$', message: 'This folder is free of React.' };
const HEAVY = {
  regex: '^(zod|date-fns|date-fns-tz|@expo/vector-icons)$',
  message: 'Import a subpath (zod/v3, date-fns/format): the root is large.',
};

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

module.exports = defineConfig([
  { ignores: ['.local/', '**/dist/', 'dev/app/public/', '**/.expo/'] },
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // These parse every imported package to check what tsc already checks.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  forbid(['{app,screens,components,hooks,utils}/**'], FIREBASE, DEVICE, HEAVY),
  forbid(['{lib,theme}/**'], FIREBASE, DEVICE, REACT, HEAVY),
  forbid(['services/**'], REACT, HEAVY),
  // That rule is for code that Metro bundles.
  { files: ['functions/**'], rules: { 'expo/no-dynamic-env-var': 'off' } },
  {
    files: ['{app,screens,components}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from theme/.',
        },
      ],
    },
  },
]);
