import { readFile } from 'node:fs/promises';

/** A reorganization causes this alert. No other alert describes a fault that the simulation injects. */
const UNEXPECTED_ALERT_PATTERN = /"alert":"(?!depositReversed")/;
const PROGRAMMING_ERROR_PATTERN = /"type":"(TypeError|RangeError|ReferenceError)"/;

/** Returns a violation for each line of the servers' and workers' log that no injected fault explains. */
export async function checkLog(logFile: string): Promise<string[]> {
  const lines = (await readFile(logFile, 'utf8')).split('\n');
  return lines
    .filter((line) => UNEXPECTED_ALERT_PATTERN.test(line) || PROGRAMMING_ERROR_PATTERN.test(line))
    .map((line) => `a process has logged ${line}`);
}
