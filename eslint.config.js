const reactNativeConfig = require('@react-native/eslint-config/flat');

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];
const REACT_PACKAGES = ['react', 'react-*', '@react-*/*'];

/** Forbids `src/<directory>` to import `layers` and `packages`, and all of dev/ and test/. */
function restrictImports(directory, layers, packages = []) {
  const layerPatterns = layers.flatMap(layer => [`@/${layer}/**`, `../**/${layer}/**`]);
  return {
    files: [`src/${directory}**/*.{ts,tsx}`],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/dev/**', '**/test/**'], message: 'src/ ships without dev/ and test/.' },
            {
              group: [...layerPatterns, ...packages],
              allowTypeImports: true,
              message: 'Imports point one way; see docs/architecture.md.',
            },
          ],
        },
      ],
    },
  };
}

module.exports = [
  { ignores: ['android', 'ios', 'output', 'coverage'] },
  ...reactNativeConfig,
  // The project has no Flow types, and eslint-plugin-ft-flow 2 does not run on ESLint 9.
  { rules: { 'ft-flow/define-flow-type': 'off', 'ft-flow/use-flow-type': 'off' } },
  {
    files: ['{src,dev,scripts,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['test/**/*.test.{ts,tsx}'],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }] },
  },
  restrictImports('', ['native']),
  restrictImports('{components,hooks}/', ['native', 'screens']),
  restrictImports('native/', ['screens', 'navigation']),
  restrictImports('globe/', ['native', ...UI_LAYERS, 'store', 'services', 'storage']),
  restrictImports('store/', ['native', ...UI_LAYERS, 'globe']),
  restrictImports('services/', ['native', ...UI_LAYERS, 'globe', 'store'], REACT_PACKAGES),
  restrictImports(
    'storage/',
    ['native', ...UI_LAYERS, 'globe', 'store', 'services'],
    REACT_PACKAGES,
  ),
  restrictImports(
    'domain/',
    ['native', ...UI_LAYERS, 'globe', 'store', 'services', 'storage', 'data', 'i18n', 'theme'],
    REACT_PACKAGES,
  ),
];
