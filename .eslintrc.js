const nativeServices = [
  'react-native-sqlite-storage',
  'react-native-keychain',
  'react-native-vision-camera',
  'react-native-notify-kit',
  'react-native-fs',
  'react-native-share',
  'react-native-html-to-pdf',
  'react-native-modal-datetime-picker',
  '@react-native-community/datetimepicker',
  '@rnmapbox/*',
  '@sqlite.org/*',
  'barcode-detector',
];
const react = ['react', 'react-native', 'react-native-*', '@react-*/*'];
const folders = (...names) => names.map(name => `**/${name}/**`);
const userInterface = folders('screens', 'navigation', 'components', 'theme');

/** Imports point one way: screens → hooks → account, data → domain, platform. */
const layer = (files, forbidden) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          { name: 'lucide-react-native', message: 'Import icons singly.' },
          { name: 'date-fns', message: 'Import date functions singly.' },
        ],
        patterns: [...forbidden, ...folders('server', '__tests__')],
      },
    ],
    'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
  },
});
const outside = [...nativeServices, 'axios'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', 'coverage', 'test-results', 'playwright-report'],
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: { sourceType: 'module', ecmaVersion: 'latest' },
    },
    {
      files: ['server/**', 'scripts/**', 'bench/**', 'e2e/**', '__tests__/**'],
      env: { node: true, es2022: true },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['__tests__/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['web/**', 'src/platform/browser/**', '*.web.ts', '*.web.tsx'],
      env: { browser: true },
    },
    { files: ['App.tsx', 'src/**'], rules: { 'no-console': 'error' } },
    layer(['App.tsx', 'src/**'], outside),
    layer(['src/components/**'], [...outside, ...folders('screens', 'data')]),
    layer(['src/hooks/**'], [...outside, ...userInterface]),
    layer(
      ['src/account/**', 'src/services/**'],
      [...outside, ...react, ...userInterface, ...folders('hooks')],
    ),
    layer(
      ['src/account/apiClient.ts'],
      [...nativeServices, ...react, ...userInterface, ...folders('hooks')],
    ),
    layer(
      ['src/data/**'],
      [
        ...outside,
        ...react,
        ...userInterface,
        ...folders('hooks', 'account', 'services'),
      ],
    ),
    layer(
      ['src/platform/**'],
      [
        'axios',
        ...userInterface,
        ...folders('hooks', 'account', 'services', 'data'),
      ],
    ),
    layer(
      ['src/domain/**', 'contract/**'],
      [
        ...outside,
        ...react,
        ...userInterface,
        ...folders('hooks', 'account', 'services', 'data', 'platform'),
      ],
    ),
  ],
};
