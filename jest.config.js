// Packages that publish untranspiled ES modules.
const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'kdbush',
  'earcut',
  'geojson-vt',
  'nanoid',
  'three',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/support/setUpJest.js',
  ],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  // A worker retains each test file's modules. At 2 GB it needs longer to exit than Jest allows.
  workerIdleMemoryLimit: '600MB',
};
