import { useForceUpdate, useInterval } from '@mantine/hooks';
import { SERVER_TIME_HEADER } from '@wallet/api';

let offsetMs = 0;

export function synchronizeClock(response: Response): void {
  offsetMs = Date.parse(response.headers.get(SERVER_TIME_HEADER) ?? '') - Date.now();
}

/** Returns the server's time, since a workstation's clock can be wrong. Renders again every `intervalMs`. */
export function useServerTime(intervalMs = 30_000): Date {
  useInterval(useForceUpdate(), intervalMs, { autoInvoke: true });
  return new Date(Date.now() + offsetMs);
}
