module.exports = {
  dependencies: {
    // Its iOS code uses a private API and does not compile against React Native 0.87 or later.
    // ios/Quakeglass/QGVisualEffectView.mm replaces it.
    '@danielsaraldi/react-native-blur-view': { platforms: { ios: null } },
  },
};
