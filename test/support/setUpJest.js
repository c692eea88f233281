/* global jest */

jest.mock('react-native-safe-area-context', () => {
  const safeAreaMock = require('react-native-safe-area-context/jest/mock').default;
  return { ...safeAreaMock, SafeAreaView: require('react-native').View };
});

// A query's eviction timer would keep the worker alive for minutes after its test.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});

// By default a query's result renders after a zero timer, which `act` does not wait for.
require('@tanstack/react-query').notifyManager.setScheduler(notify =>
  Promise.resolve().then(notify),
);
