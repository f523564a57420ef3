import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const only = (target, ...allowed) => ({
  target: `./${target}`,
  from: '.',
  except: [target, ...allowed, 'node_modules', 'package.json'].map((folder) => `./${folder}`),
});

const DEVICE_MODULES = [
  'axios',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'expo-background-task',
  'expo-constants',
  'expo-notifications',
  'expo-secure-store',
  'expo-task-manager',
];

export default defineConfig([
  globalIgnores(['mobile/dist', 'mobile/.expo', 'hvac-data']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            only('core'),
            only('transport', 'core'),
            only('server', 'core', 'transport'),
            only('unit', 'core', 'transport'),
            only('mobile', 'core'),
            only('bin', 'server', 'unit'),
          ],
        },
      ],
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['core/**', 'mobile/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['core/**'],
    ignores: ['core/test/**'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': ['error', 'Intl', 'fetch', 'setTimeout', 'setInterval', 'process'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
  {
    files: ['mobile/**'],
    ignores: ['mobile/api/**', 'mobile/services/**', 'mobile/test/**'],
    rules: {
      'no-restricted-imports': ['error', ...DEVICE_MODULES],
      'no-restricted-globals': ['error', 'fetch', 'WebSocket', 'XMLHttpRequest', 'localStorage'],
    },
  },
  {
    files: ['mobile/test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
