import { expect } from '@playwright/test';
import { createConsoleClient } from '@wallet/api/console';
import { generateTotpCode } from '@wallet/dev/sample-data/generate-totp-code.ts';

const OPERATOR_NAMES = {
  supportOperator: 'Karla Bonilla',
  treasuryOperator: 'Nelson Orellana',
  administrator: 'Silvia Quintanilla',
};

export async function createOperator(backend, role, fullName = OPERATOR_NAMES[role]) {
  const operator = await backend.callSimulator('POST', '/operators', { role, fullName });
  return { ...operator, api: createConsoleClient({ baseUrl: backend.apiUrl, token: operator.token }) };
}

/** Uses the backend's clock, which tests advance. */
export async function readTotpCode(backend, totpSecret) {
  const { now } = await backend.callSimulator('GET', '/clock');
  return generateTotpCode(totpSecret, new Date(now));
}

/** Ends every pause, including those after a restore, because a worker's tests share one backend. */
export async function resumeAllFeatures(backend) {
  const { api } = await createOperator(backend, 'treasuryOperator');
  // Only the latest run can be acknowledged, and a scheduled one can replace it at any time.
  await expect(async () => {
    const { id: reconciliationId } = await api.runReconciliation();
    for (const { feature } of (await api.listPauses()).items) {
      await api.resumeFeature(feature, { acknowledgement: { reconciliationId, reason: 'Later tests need the rails' } });
    }
  }).toPass();
}
