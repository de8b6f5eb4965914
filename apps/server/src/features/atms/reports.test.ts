import { expect, it } from 'vitest';
import { createTestAtm, getUsdCents, prepareCashCode } from '../../../test/dollar-transfers.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { runWorkerAfter } from '../../../test/worker.ts';

it.each([
  { type: 'withdraw', usdCents: 10_000, balanceCents: 20_000, transactionType: 'atmOut' },
  { type: 'withdraw', usdCents: 6000, balanceCents: 24_000, transactionType: 'atmOut' },
  { type: 'deposit', usdCents: 8000, balanceCents: 38_000, transactionType: 'atmIn' },
  { type: 'deposit', usdCents: 12_500, balanceCents: 42_500, transactionType: 'atmIn' },
])(
  'books the reported $usdCents cents for a code to $type 10000',
  async ({ type, usdCents, balanceCents, transactionType }) => {
    const { user, cashCode, redeemCode } = await prepareCashCode({ type });

    await redeemCode(usdCents);

    const expectedTransaction = { type: transactionType, status: 'completed', amount: usdCents };
    expect(await user.api.getTransaction(cashCode.id)).toMatchObject(expectedTransaction);
    expect(await getUsdCents(user)).toBe(balanceCents);
  },
);

it.each([
  ['withdraw', 'atm_withdrawal_failed'],
  ['deposit', 'atm_deposit_failed'],
])('moves nothing when the machine fails to %s', async (type, failureReason) => {
  const { user, cashCode, redeemCode } = await prepareCashCode({ type });

  await redeemCode(0);

  expect(await user.api.getTransaction(cashCode.id)).toMatchObject({ status: 'failed', failureReason });
  expect(await getUsdCents(user)).toBe(30_000);
});

it('credits a repeated report once', async () => {
  const { user, atm, claimCode } = await prepareCashCode({ type: 'deposit' });
  const { id } = await claimCode();

  expect(await countConcurrentOutcomes(6, () => atm.api.reportClaim(id, { usdCents: 10_000 }))).toEqual({ ok: 6 });
  expect(await getUsdCents(user)).toBe(40_000);
});

it('accepts a report two days after the claim', async () => {
  const { atm, claimCode } = await prepareCashCode();
  const { id } = await claimCode();

  await runWorkerAfter({ days: 2 });

  expect(await atm.api.reportClaim(id, { usdCents: 10_000 })).toMatchObject({ status: 'used' });
});

it('rejects a second report with another amount', async () => {
  const { atm, redeemCode } = await prepareCashCode();
  const { id } = await redeemCode(10_000);

  await expect(atm.api.reportClaim(id, { usdCents: 0 })).rejects.toMatchObject({ code: 'atm_report_conflict' });
});

it.each([
  ['withdraw', 10_001],
  ['deposit', 1_000_001],
])('keeps a claim to %s open after a report of %i cents', async (type, usdCents) => {
  const { user, cashCode, redeemCode } = await prepareCashCode({ type });

  await expect(redeemCode(usdCents)).rejects.toMatchObject({ code: 'atm_report_too_large' });
  expect(await user.api.getCashCode(cashCode.id)).toMatchObject({ status: 'claimed' });
});

it('responds 404 to a report from another machine', async () => {
  const { id } = await (await prepareCashCode()).claimCode();
  const otherAtm = await createTestAtm();

  await expect(otherAtm.api.reportClaim(id, { usdCents: 0 })).rejects.toMatchObject({ status: 404 });
});

it('responds 403 to a report from a user', async () => {
  const { user, claimCode } = await prepareCashCode();

  await expect(user.api.reportClaim((await claimCode()).id, { usdCents: 0 })).rejects.toMatchObject({ status: 403 });
});

it('denies user routes to a machine', async () => {
  await expect((await createTestAtm()).api.listOpenCashCodes()).rejects.toMatchObject({ status: 403 });
});
