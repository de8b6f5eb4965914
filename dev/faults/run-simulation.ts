import { addAbortListener, setMaxListeners } from 'node:events';
import type { AuditResult } from './audit/audit-ledger.ts';
import { readLedger } from './audit/ledger-snapshot.ts';
import { getRailDifferences } from './audit/rail-totals.ts';
import { REQUEST_FAULT_NAMES } from './client.ts';
import { OPERATION_KINDS, type OperationKind } from './operations/index.ts';
import { sendFeeds, startOutsideEvents } from './outside-events.ts';
import type { SimulationRecord } from './record.ts';
import { recoverAndAuditLedger } from './recovery.ts';
import { type Simulation, startSimulation } from './simulation.ts';
import { forkSimulation, runWorkload, type Workload } from './workload.ts';

/** A long run is audited after each round, so that it fails early. */
const MAX_ROUND_OPERATION_COUNT = 10_000;
/** A shorter run gives every kind the same weight, so that it still repeats the rare ones. */
const MIN_WEIGHTED_OPERATION_COUNT = 4000;
const MAX_EXTRA_ROUND_COUNT = 5;
const EXTRA_ROUND_WEIGHT = 20;
/** The faults that depend on chance. The system faults are scheduled, so they always occur. */
const REQUIRED_FAULT_NAMES = [
  ...REQUEST_FAULT_NAMES,
  'resolvedAsExecuted',
  'resolvedAsVoid',
  'lateAtmReport',
  'repeatedAtmReport',
];
const BASE_TIMEOUT_MS = 600_000;
const TIMEOUT_MS_PER_OPERATION = 100;
const TIMEOUT_MS_PER_KILL = 20_000;

export interface SimulationOptions {
  seed: number;
  operationCount: number;
  killCount: number;
  signal: AbortSignal;
  onRoundEnd?: (report: SimulationReport) => void;
}

export interface SimulationReport
  extends AuditResult, Pick<SimulationRecord, 'faultCounts' | 'errorCounts' | 'reconciliationCounts'> {
  operationCount: number;
}

function repeatKind(kind: OperationKind, count: number): OperationKind[] {
  return Array.from({ length: count }, () => kind);
}

function planRounds({ operationCount, killCount }: SimulationOptions): Workload[] {
  const isWeighted = operationCount >= MIN_WEIGHTED_OPERATION_COUNT;
  const kinds = OPERATION_KINDS.flatMap((kind) => repeatKind(kind, isWeighted ? kind.weight : 1));
  const roundCount = Math.ceil(operationCount / MAX_ROUND_OPERATION_COUNT);
  return Array.from({ length: roundCount }, (_, index) => ({
    kinds,
    operationCount: Math.floor((operationCount + index) / roundCount),
    killCount: Math.floor((killCount + index) / roundCount),
    hasReconciliations: index % 2 === 1,
  }));
}

function listUnsuccessfulKinds({ outcomeCounts }: AuditResult): OperationKind[] {
  return OPERATION_KINDS.filter(({ name }) => !outcomeCounts[name]?.succeeded);
}

/** In a short run, faults can make every operation of a kind fail. The other kinds supply the money and the sales. */
function planExtraRound(unsuccessfulKinds: OperationKind[]): Workload {
  const extraKinds = unsuccessfulKinds.flatMap((kind) => repeatKind(kind, EXTRA_ROUND_WEIGHT));
  const kinds = [...OPERATION_KINDS, ...extraKinds];
  return { kinds, operationCount: 2 * kinds.length, killCount: 0, hasReconciliations: false };
}

function listCoverageViolations(report: SimulationReport): string[] {
  return [
    ...listUnsuccessfulKinds(report).map(({ name }) => `no operation of kind=${name} succeeded`),
    ...REQUIRED_FAULT_NAMES.filter((name) => !report.faultCounts[name]).map((name) => `fault=${name} never occurred`),
  ];
}

/** A long round must not pass on the successes of earlier rounds. */
function checkRoundProgress(before: AuditResult, after: AuditResult): string[] {
  return OPERATION_KINDS.filter(
    ({ name }) => after.outcomeCounts[name]?.succeeded === (before.outcomeCounts[name]?.succeeded ?? 0),
  ).map(({ name }) => `no operation of kind=${name} succeeded in this round`);
}

async function runRounds(simulation: Simulation, options: SimulationOptions): Promise<SimulationReport> {
  const { operations, faultCounts, errorCounts, reconciliationCounts } = simulation.record;
  const openingDifferences = getRailDifferences(simulation, await readLedger(simulation.context.database));
  const report: SimulationReport = {
    violations: [],
    outcomeCounts: {},
    operationCount: 0,
    faultCounts,
    errorCounts,
    reconciliationCounts,
  };

  async function runRound(workload: Workload): Promise<void> {
    if (report.violations.length === 0) {
      await sendFeeds(forkSimulation(simulation));
      await runWorkload(forkSimulation(simulation), workload);
      const result = await recoverAndAuditLedger(forkSimulation(simulation), openingDifferences);
      if (workload.operationCount >= MIN_WEIGHTED_OPERATION_COUNT) {
        result.violations.push(...checkRoundProgress(report, result));
      }
      Object.assign(report, result, { operationCount: operations.length });
      options.onRoundEnd?.(report);
    }
  }

  for (const workload of planRounds(options)) {
    await runRound(workload);
  }
  for (let index = 0; index < MAX_EXTRA_ROUND_COUNT && listUnsuccessfulKinds(report).length > 0; index += 1) {
    await runRound(planExtraRound(listUnsuccessfulKinds(report)));
  }
  return report.violations.length > 0 ? report : { ...report, violations: listCoverageViolations(report) };
}

/** Runs the fault simulation. However it ends, it leaves no process or database behind. */
export async function runSimulation(options: SimulationOptions): Promise<SimulationReport> {
  const { seed, operationCount, killCount } = options;
  const timeoutMs = BASE_TIMEOUT_MS + operationCount * TIMEOUT_MS_PER_OPERATION + killCount * TIMEOUT_MS_PER_KILL;
  const abortController = new AbortController();
  setMaxListeners(0, abortController.signal);

  const resources = new AsyncDisposableStack();
  resources.use(addAbortListener(options.signal, () => abortController.abort(options.signal.reason)));
  resources.use(setTimeout(() => abortController.abort(new Error(`exceeded timeoutMs=${timeoutMs}`)), timeoutMs));
  try {
    const simulation = await startSimulation(seed, abortController, resources);
    resources.defer(startOutsideEvents(forkSimulation(simulation)));
    return await runRounds(simulation, options);
  } catch (error) {
    // The first cause of an abort explains the errors that follow it.
    abortController.abort(error);
    throw abortController.signal.reason;
  } finally {
    await resources.disposeAsync();
  }
}
