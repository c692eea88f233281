module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src' } }],
    // three uses static class blocks, which the React Native preset does not transform.
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
};
