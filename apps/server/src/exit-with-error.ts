/** Prints `message`, with no stack trace, and terminates the process. For entry points only. */
export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}
