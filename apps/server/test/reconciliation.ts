import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { createTestOperator } from './operators.ts';
import { testContext } from './test-server.ts';

export async function createTreasuryApi() {
  return (await createTestOperator('treasuryOperator')).api;
}

function getSourceResult(reconciliation, source) {
  return reconciliation.sources.find((result) => result.source === source);
}

/** Runs a reconciliation as a new operator and returns the result of `source`. */
export async function reconcileSource(source) {
  return getSourceResult(await (await createTreasuryApi()).runReconciliation(), source);
}

export function buildCorrection(source, { id, amount }, overrides) {
  return { id: randomUUID(), source, differenceId: id, amount, reason: 'Explained', ...overrides };
}

/** Books a correction for every difference, so that the next test starts with none. */
export async function correctAllDifferences() {
  const api = await createTreasuryApi();
  for (const { source, differences = [] } of (await api.runReconciliation()).sources) {
    for (const difference of differences) {
      await api.bookCorrection(buildCorrection(source, difference));
    }
  }
}

/** Adds an entry to the fake bank's statement. Any difference that remains is corrected when the test ends. */
export function addStatementEntry(usdCents, fields) {
  onTestFinished(correctAllDifferences);
  return testContext.fakes.bank.state.statement.addEntry({ usdCents, description: 'Monthly fee', ...fields });
}
