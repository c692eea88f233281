/* global jest */

jest.mock('react-native-safe-area-context', () => {
  const safeAreaMock = require('react-native-safe-area-context/jest/mock').default;
  return { ...safeAreaMock, SafeAreaView: require('react-native').View };
});

// By default a query's result renders after a zero timer, which `act` does not wait for.
require('@tanstack/react-query').notifyManager.setScheduler(notify =>
  Promise.resolve().then(notify),
);
