import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { exitWithError } from '@wallet/server/exit-with-error.ts';
import { z } from 'zod';
import { waitForStopSignal } from '../wait-for-stop-signal.ts';
import { runSimulation, type SimulationReport } from './run-simulation.ts';

const USAGE = 'Usage: npm run test:faults -- [--seed N] [--operations N] [--kills N]';
const MAX_PRINTED_VIOLATION_COUNT = 40;

const integerSchema = z.string().regex(/^\d+$/, 'Expected only digits').transform(Number);
const argumentsSchema = z.object({
  seed: integerSchema.pipe(z.int32()).default(() => randomInt(1_000_000)),
  operations: integerSchema.pipe(z.int().min(500).max(1_000_000)).default(100_000),
  kills: integerSchema.pipe(z.int().max(10_000)).optional(),
});

function parseArguments(): z.output<typeof argumentsSchema> {
  try {
    const { values } = parseArgs({
      options: { seed: { type: 'string' }, operations: { type: 'string' }, kills: { type: 'string' } },
    });
    return argumentsSchema.parse(values);
  } catch (error) {
    return exitWithError(`${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}\n${USAGE}`);
  }
}

function printProgress({ operationCount, faultCounts, violations }: SimulationReport): void {
  const counts = `${operationCount} operations, ${faultCounts.processKill ?? 0} kills, ${violations.length} violations`;
  console.log(`${Math.round(process.uptime())} s: ${counts}`);
}

function printCounts(title: string, counts: Record<string, number>): void {
  const entries = Object.entries(counts).sort(([, first], [, second]) => second - first);
  console.log(`${title}: ${entries.map(([name, count]) => `${name} ${count}`).join(', ')}\n`);
}

function printReport(report: SimulationReport): void {
  console.table(report.outcomeCounts);
  printCounts('Faults', report.faultCounts);
  printCounts('Failed requests', report.errorCounts);
  printCounts('Reconciliations', report.reconciliationCounts);
  report.violations.slice(0, MAX_PRINTED_VIOLATION_COUNT).forEach((violation) => console.error(violation));
  printProgress(report);
}

const { seed, operations: operationCount, kills: killCount = Math.ceil(operationCount / 500) } = parseArguments();
const abortController = new AbortController();
const { signal } = abortController;
void waitForStopSignal().then(() => abortController.abort());

console.log(`Fault simulation: --seed ${seed} --operations ${operationCount} --kills ${killCount}`);
try {
  const report = await runSimulation({ seed, operationCount, killCount, signal, onRoundEnd: printProgress });
  printReport(report);
  process.exitCode = report.violations.length === 0 ? 0 : 1;
} catch (error) {
  if (!signal.aborted) {
    throw error;
  }
  exitWithError('The simulation was interrupted.');
}
