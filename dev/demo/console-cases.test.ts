import { expect, it } from 'vitest';
import { createTestOperator } from '../../apps/server/test/operators.ts';
import { testContext } from '../../apps/server/test/test-server.ts';
import { installAtm } from '../fakes/atm-machines.ts';
import { createConsoleCases } from './console-cases.ts';

it('fills the support queues with cases that the fake reviewers leave to operators', async () => {
  await installAtm(testContext);
  const { api } = await createTestOperator('supportOperator');

  await createConsoleCases(testContext);
  await testContext.fakes.kycReviewer.reviewDueCases();
  await testContext.fakes.recoveryReviewer.reviewDueCases();

  expect((await api.listKycCases()).items.map((kycCase) => kycCase.hasDuplicateNationalId)).toEqual([
    false,
    true,
    false,
  ]);
  expect((await api.listRecoveryCases()).items).toHaveLength(1);
  expect((await api.listBusinessCases()).items).toHaveLength(1);
  expect((await api.listDeletionCases()).items).toHaveLength(1);
  expect((await api.listOverduePayments()).items).toHaveLength(1);
});
