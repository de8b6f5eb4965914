import { timeoutManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

const pollCallbacks = new Map();

/** Lets `triggerPolls` run the query cache's intervals, and keeps its garbage collection timers from blocking Jest's exit. */
export function installQueryTimers() {
  timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    clearTimeout,
    setInterval(callback, intervalMs) {
      const intervalId = setInterval(callback, intervalMs);
      pollCallbacks.set(intervalId, callback);
      return intervalId;
    },
    clearInterval(intervalId) {
      clearInterval(intervalId);
      pollCallbacks.delete(intervalId);
    },
  });
}

/** Starts each of the app's polls now, as if its interval had elapsed. */
export function triggerPolls() {
  [...pollCallbacks.values()].forEach((callback) => callback());
}

/** `waitFor`, without the wait between the app's polls. */
export function pollUntil(expectation) {
  return waitFor(() => {
    triggerPolls();
    return expectation();
  });
}

/** Polls until the app has processed a new response of `route`, which it has once it sends the next request. */
export async function completePoll(route) {
  const expectedCallCount = route.mock.calls.length + 2;
  await pollUntil(() => expect(route.mock.calls.length).toBeGreaterThanOrEqual(expectedCallCount));
}
