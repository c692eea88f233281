/* global jest */

jest.mock('react-native-safe-area-context', () => {
  const safeAreaMock = require('react-native-safe-area-context/jest/mock').default;
  return { ...safeAreaMock, SafeAreaView: require('react-native').View };
});
