/** Resolves at the first SIGINT or SIGTERM. npm forwards the terminal's signal a second time, so repeats are ignored. */
export function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}
