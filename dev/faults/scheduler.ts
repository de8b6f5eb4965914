import { EventEmitter } from 'node:events';

/** Measures delays in finished operations, so that a run has the same shape on a fast and on a slow machine. */
export interface Scheduler {
  countOperation: () => void;
  waitForOperations: (operationCount: number) => Promise<void>;
  /** Runs `task` in the background after `operationCount` more operations. */
  scheduleTask: (operationCount: number, task: () => Promise<unknown>) => void;
  /** Ends every delay, and waits until no task is left. */
  drainTasks: () => Promise<void>;
}

export function createScheduler(onError: (error: unknown) => void): Scheduler {
  const tasks = new Set<Promise<unknown>>();
  // The name of each event is the value of `finishedCount` at which it is due.
  const timers = new EventEmitter().setMaxListeners(0);
  let finishedCount = 0;
  let isDraining = false;

  async function waitForOperations(operationCount: number): Promise<void> {
    if (operationCount > 0 && !isDraining) {
      await new Promise((resolve) => timers.once(String(finishedCount + operationCount), resolve));
    }
  }

  return {
    countOperation() {
      finishedCount += 1;
      timers.emit(String(finishedCount));
    },
    waitForOperations,
    scheduleTask(operationCount, task) {
      const completion = waitForOperations(operationCount)
        .then(task)
        .catch(onError)
        .finally(() => tasks.delete(completion));
      tasks.add(completion);
    },
    async drainTasks() {
      isDraining = true;
      timers.eventNames().forEach((eventName) => timers.emit(eventName));
      while (tasks.size > 0) {
        await Promise.all(tasks);
      }
      isDraining = false;
    },
  };
}
