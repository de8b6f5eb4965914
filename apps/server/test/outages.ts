import { onTestFinished } from 'vitest';

/** Makes the HTTPS server of `fake` unavailable until the returned function is called or the test ends. */
export function startOutage(fake) {
  const endOutage = () => void (fake.server.isAvailable = true);
  fake.server.isAvailable = false;
  onTestFinished(endOutage);
  return endOutage;
}
