module.exports = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  rootDir: '../..',
  testMatch: ['<rootDir>/__tests__/app/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/bench'],
  transform: { '\\.mjs$': 'babel-jest' },
  // These packages ship JSX, Flow or ES modules that Node can't load as is.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@rnmapbox|@shopify|lucide-react-native|gifted-charts-core|uuid|zod|axios))',
  ],
};
