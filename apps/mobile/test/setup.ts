import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
// This import installs a `requestAnimationFrame`, so it must precede the one below.
import 'react-native-worklets';
import { installQueryTimers } from './polls.ts';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React's development build captures a stack trace for each element, and reads this clock, a recording mock, for each
// component.
Error.stackTraceLimit = 3;
performance.now = Date.now;

// Node parses a response outside Jest's sandbox. The query cache would then take each response for changed data.
Response.prototype.json = async function parseJson() {
  return JSON.parse(await this.text());
};

// React Native's Jest preset reports a font scale of 2, which selects the layouts for large text.
const display = { ...Dimensions.get('window'), fontScale: 1 };
Dimensions.set({ window: display, screen: display });

setUpTests();
configure({ asyncUtilTimeout: 40_000 });
installQueryTimers();

// The default frame takes 1 ms. The price chart starts an endless animation, even just after it has unmounted, which would
// keep the worker busy and alive.
const FRAME_DURATION_MS = 16;
let hasFinished = false;
globalThis.requestAnimationFrame = (callback) =>
  setTimeout(() => hasFinished || callback(performance.now()), FRAME_DURATION_MS);
afterAll(() => {
  hasFinished = true;
});

// Responses and timers update the whole app at any time, as on a phone, so the tests wait for results instead of using act.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// react-native-graph calls path methods that Skia has deprecated. Every other warning is printed.
const printWarning = console.warn;
console.warn = (...values) => /SkPath\.\w+\(\) is deprecated/.test(values[0]) || printWarning(...values);
