const MAX_CONSECUTIVE_TIMEOUT_COUNT = 5;
const SUSPENSION_MS = 30_000;

/** Returns a wrapper that fails at once while a service hangs, so that its requests do not occupy every job slot. */
export function createCircuitBreaker(): <Result>(sendRequest: () => Promise<Result>) => Promise<Result> {
  let timeoutCount = 0;
  let suspendedUntilMs = 0;
  return async (sendRequest) => {
    if (performance.now() < suspendedUntilMs) {
      throw new Error(`requests are suspended after timeoutCount=${timeoutCount}`);
    }
    try {
      const result = await sendRequest();
      timeoutCount = 0;
      return result;
    } catch (error) {
      timeoutCount = (error as Error).name === 'TimeoutError' ? timeoutCount + 1 : 0;
      if (timeoutCount >= MAX_CONSECUTIVE_TIMEOUT_COUNT) {
        suspendedUntilMs = performance.now() + SUSPENSION_MS;
      }
      throw error;
    }
  };
}
