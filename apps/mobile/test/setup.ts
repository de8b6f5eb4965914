import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

// The cache's garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// Responses and timers update the whole app at any time, as on a phone, so the tests wait for results instead of using act.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// react-native-graph calls path methods that Skia has deprecated. Every other warning is printed.
const printWarning = console.warn;
console.warn = (...values) => /SkPath\.\w+\(\) is deprecated/.test(values[0]) || printWarning(...values);
