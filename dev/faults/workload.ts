import { isRequestError } from './client.ts';
import { createClockTicker } from './clock.ts';
import type { OperationKind } from './operations/index.ts';
import { createSampler } from './random.ts';
import { reconcileLedger } from './reconciliation.ts';
import { incrementCount, type OperationRecord } from './record.ts';
import type { Simulation } from './simulation.ts';
import { killProcess, SYSTEM_FAULTS } from './system-faults.ts';

const CLIENT_COUNT = 10;
const MAX_FAULT_INTERVAL_OPERATION_COUNT = 160;
const RECONCILIATION_INTERVAL_OPERATION_COUNT = 400;

export interface Workload {
  /** A kind is as frequent in the workload as in this list. */
  kinds: OperationKind[];
  operationCount: number;
  killCount: number;
  /** Reconciliation books what the workers have missed, so only a workload without it tests them alone. */
  hasReconciliations: boolean;
}

export function forkSimulation(simulation: Simulation): Simulation {
  return { ...simulation, random: simulation.random.forkGenerator() };
}

/** Spreads the kills and the system faults over the workload, with every kind of fault at least once. */
function scheduleFaults(simulation: Simulation, { operationCount, killCount }: Workload): void {
  const { scheduler, random, record } = simulation;
  for (let killIndex = 0; killIndex < killCount; killIndex += 1) {
    const fork = forkSimulation(simulation);
    scheduler.scheduleTask(Math.floor(((killIndex + 0.5) * operationCount) / killCount), () => killProcess(fork));
  }

  const faults = Object.entries(SYSTEM_FAULTS);
  const sampleFault = createSampler(random, faults);
  const faultCount = Math.max(faults.length, Math.floor(operationCount / MAX_FAULT_INTERVAL_OPERATION_COUNT));
  const interval = Math.floor(operationCount / (faultCount + 1));
  for (let faultNumber = 1; faultNumber <= faultCount; faultNumber += 1) {
    const [faultName, injectFault] = sampleFault();
    const fork = forkSimulation(simulation);
    scheduler.scheduleTask(faultNumber * interval, () => {
      incrementCount(record.faultCounts, faultName);
      return fork.signal.aborted
        ? Promise.resolve()
        : injectFault(fork, fork.random.pickInteger(interval, 2 * interval));
    });
  }
}

async function runOperation(simulation: Simulation, kind: OperationKind): Promise<void> {
  const { operations } = simulation.record;
  const record: OperationRecord = { kind: kind.name, note: `operation ${operations.length}`, payments: [] };
  operations.push(record);
  try {
    record.check = await kind.run({ ...forkSimulation(simulation), note: record.note, payments: record.payments });
  } catch (error) {
    // Only a request that moves no money, such as a preview, may end an operation.
    if (!isRequestError(error) || record.payments.length > 0) {
      throw error;
    }
  }
}

/** Runs the operations from concurrent clients while it injects faults. Some faults and payments outlast it. */
export async function runWorkload(simulation: Simulation, workload: Workload): Promise<void> {
  const { scheduler, random, signal } = simulation;
  const sampleKind = createSampler(random, workload.kinds);
  const tickClock = createClockTicker(simulation);
  let startedCount = 0;

  async function runClient(): Promise<void> {
    while (startedCount < workload.operationCount) {
      signal.throwIfAborted();
      startedCount += 1;
      if (workload.hasReconciliations && startedCount % RECONCILIATION_INTERVAL_OPERATION_COUNT === 0) {
        scheduler.scheduleTask(0, () => reconcileLedger(simulation));
      }
      await runOperation(simulation, sampleKind());
      scheduler.countOperation();
      await tickClock();
    }
  }

  scheduleFaults(simulation, workload);
  await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
}
