import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { featureOrder } from './scripts/support/featureOrder.js';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** A feature may import only those before it, so features form no circle. */
const FEATURES = [
  'account',
  'health',
  'onboarding',
  'form-check',
  'camera-check',
  'video-check',
  'plans',
  'train',
  'player',
  'free-training',
  'races',
  'stations',
  'social',
  'me',
  'shell',
];

const banned = (message, ...group) => ({ group, message });
const imports = (patterns, paths = []) => ({ 'no-restricted-imports': ['error', { patterns, paths }] });

const NO_BACKEND = banned('The app reaches the backend over HTTP only.', '@ows/backend/**', '**/backend/**');
const NO_FRONTEND = banned('Shared code belongs in core.', '@ows/frontend/**', '**/frontend/**');
const NO_ROUTES = banned('Nothing imports a route.', '**/app/**');
const NO_FEATURES = banned('Imports point from features to this folder, never back.', '**/features/**');
const NO_DEVICE = banned(
  'Device libraries are imported in src/platform only.',
  ...[
    'audio',
    'camera',
    'crypto',
    'device',
    'document-picker',
    'file-system',
    'haptics',
    'image-manipulator',
    'image-picker',
    'keep-awake',
  ]
    .concat([
      'location',
      'media-library',
      'notifications',
      'secure-store',
      'sharing',
      'speech',
      'sqlite',
      'task-manager',
    ])
    .map((name) => `expo-${name}`),
  ...['vision-camera*', 'fast-tflite', 'health-connect', 'video', 'view-shot', 'webview'].map(
    (name) => `react-native-${name}`,
  ),
  '@kingstinct/*',
  '@litertjs/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'idb',
  'idb-keyval',
);
const KIT_ONLY = [
  { name: 'react-native', importNames: ['Text', 'Alert'], message: "Use the kit's Text and confirm()." },
  { name: '@expo/vector-icons', message: "It bundles every icon font. Use the kit's Icon." },
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.cache',
    '**/.expo',
    '**/generated',
    'frontend/{android,ios}',
    'frontend/expo-env.d.ts',
  ]),
  {
    files: ['frontend/**'],
    extends: [expo],
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  {
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 350, skipBlankLines: true, skipComments: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|wav|tflite|bin|html)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['**/*.cjs', 'frontend/*.js', 'frontend/plugins/*.js', ...TESTS],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      ...imports([
        NO_BACKEND,
        NO_FRONTEND,
        banned('Core has no React and no I/O.', 'react*', 'expo*', 'node:*'),
      ]),
      'no-restricted-syntax': [
        'error',
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: 'Pass the clock in.' },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the clock in.' },
        { object: 'Math', property: 'random', message: 'Pass a seed in.' },
      ],
    },
  },
  {
    files: ['frontend/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'ImportExpression[source.value=/\\/app\\//]', message: NO_ROUTES.message },
      ],
    },
  },
  {
    files: ['frontend/src/features/**'],
    plugins: { layout: { rules: { 'feature-order': featureOrder } } },
    rules: { 'layout/feature-order': ['error', FEATURES] },
  },
  { files: ['backend/**'], rules: imports([NO_FRONTEND]) },
  {
    files: ['frontend/{app,src}/**'],
    ignores: TESTS,
    rules: imports([NO_BACKEND, NO_ROUTES, NO_DEVICE], KIT_ONLY),
  },
  {
    files: ['frontend/src/{api,components,data,sync}/**'],
    ignores: TESTS,
    rules: imports([NO_BACKEND, NO_ROUTES, NO_DEVICE, NO_FEATURES], KIT_ONLY),
  },
  {
    files: ['frontend/src/platform/**'],
    ignores: TESTS,
    rules: imports([NO_BACKEND, NO_ROUTES, NO_FEATURES], KIT_ONLY),
  },
  { files: ['frontend/src/components/ui/{Text,confirm}.tsx'], rules: imports([NO_FEATURES]) },
);
