import { randomUUID } from 'node:crypto';
import { generatePhone } from '@wallet/dev/sample-data/identity.ts';
import { describe, expect, it } from 'vitest';
import { createTestAtm, getUsdCents, prepareCashCode, requestCashCode } from '../../../test/dollar-transfers.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { advanceTime, createTestUser, testContext } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';
import { freezeWallet } from '../../ledger/wallet-freezes.ts';
import { CASH_CODE_WORK, claimCashCode } from './index.ts';

const WRONG_CODE_ERROR = { status: 422, code: 'wrong_cash_code' };

function getWrongCode({ code }) {
  return code === '000000' ? '000001' : '000000';
}

describe('a claim', () => {
  it('tells the machine what to dispense', async () => {
    const { claimCode } = await prepareCashCode();

    expect(await claimCode()).toMatchObject({ status: 'claimed', type: 'withdraw', usdCents: 10_000 });
  });

  it('accepts its input as a customer types it', async () => {
    const { user, cashCode, claimCode } = await prepareCashCode();

    const claim = await claimCode({ phone: user.phone.slice(4), code: cashCode.code.replace(/^.../, '$& ') });

    expect(claim.status).toBe('claimed');
  });

  it('fails at another machine', async () => {
    const { claimCode } = await prepareCashCode();

    await expect(claimCode({}, await createTestAtm())).rejects.toMatchObject(WRONG_CODE_ERROR);
  });

  it('fails with another user’s phone', async () => {
    const { claimCode } = await prepareCashCode();

    await expect(claimCode({ phone: (await createTestUser()).phone })).rejects.toMatchObject(WRONG_CODE_ERROR);
  });

  it('fails after 30 minutes, even before the worker expires the code', async () => {
    const { claimCode } = await prepareCashCode();

    await advanceTime({ minutes: 30 });

    await expect(claimCode()).rejects.toMatchObject(WRONG_CODE_ERROR);
  });

  it('succeeds for one of several concurrent ids', async () => {
    const { claimCode } = await prepareCashCode();

    expect(await countConcurrentOutcomes(4, () => claimCode())).toEqual({ ok: 1, wrong_cash_code: 3 });
  });

  it('succeeds for every repeat of one id', async () => {
    const { claimCode } = await prepareCashCode();
    const id = randomUUID();

    expect(await countConcurrentOutcomes(10, () => claimCode({ id }))).toEqual({ ok: 10 });
  });

  it('shows a repeat after the report that the code is used', async () => {
    const { claimCode, redeemCode } = await prepareCashCode();
    const { id } = await redeemCode(10_000);

    expect(await claimCode({ id })).toMatchObject({ status: 'used', reportedCents: 10_000 });
  });

  it('responds 409 to its id with another code', async () => {
    const { cashCode, claimCode } = await prepareCashCode();
    const { id } = await claimCode();

    await expect(claimCode({ id, code: getWrongCode(cashCode) })).rejects.toMatchObject({ status: 409 });
  });

  it('is void if its failure report arrived first', async () => {
    const { user, atm, cashCode, claimCode } = await prepareCashCode();
    const id = randomUUID();
    await expect(atm.api.reportClaim(id, { usdCents: 0 })).rejects.toMatchObject({ status: 404 });

    await expect(claimCode({ id })).rejects.toMatchObject({ code: 'transaction_void' });
    expect(await user.api.getCashCode(cashCode.id)).toMatchObject({ status: 'active' });
  });

  it('fails for a withdrawal from a wallet that has since been frozen', async () => {
    const { user, cashCode, claimCode } = await prepareCashCode();
    const createdAt = testContext.clock.getNow();
    await freezeWallet(testContext.database, { walletId: user.walletId, operationId: randomUUID(), createdAt });

    await expect(claimCode()).rejects.toMatchObject({ code: 'wallet_frozen' });
    expect(await user.api.getCashCode(cashCode.id)).toMatchObject({ status: 'active' });
  });

  it('prevents a cancellation', async () => {
    const { user, cashCode, claimCode } = await prepareCashCode();
    await claimCode();

    await expect(user.api.cancelCashCode(cashCode.id)).rejects.toMatchObject({ code: 'cash_code_not_active' });
  });

  it('prevents the expiry', async () => {
    const { user, cashCode, claimCode } = await prepareCashCode();
    await claimCode();

    await runWorkerAfter({ days: 2 });

    expect(await user.api.getCashCode(cashCode.id)).toMatchObject({ status: 'claimed' });
    expect(await getUsdCents(user)).toBe(20_000);
  });
});

describe('a race', { repeats: 7 }, () => {
  async function getOutcome({ user, cashCode }, claimResult) {
    return [claimResult.status, (await user.api.getCashCode(cashCode.id)).status, await getUsdCents(user)];
  }

  it('between a claim and a cancellation has one outcome', async () => {
    const fixture = await prepareCashCode();

    const [claim, cancellation] = await Promise.allSettled([
      fixture.claimCode(),
      fixture.user.api.cancelCashCode(fixture.cashCode.id),
    ]);

    expect(cancellation.status).not.toBe(claim.status);
    expect(await getOutcome(fixture, claim)).toBeOneOf([
      ['fulfilled', 'claimed', 20_000],
      ['rejected', 'canceled', 30_000],
    ]);
  });

  it('between a claim and a worker whose clock has reached the expiry has one outcome', async () => {
    const { user, atm, cashCode } = await prepareCashCode();
    const workerContext = { ...testContext, clock: { getNow: () => new Date(cashCode.expiresAt) } };

    const [claim] = await Promise.allSettled([
      claimCashCode(testContext, atm.id, { id: randomUUID(), phone: user.phone, code: cashCode.code }),
      CASH_CODE_WORK.scans[0].runScan(workerContext),
    ]);

    expect(await getOutcome({ user, cashCode }, claim)).toBeOneOf([
      ['fulfilled', 'claimed', 20_000],
      ['rejected', 'expired', 30_000],
    ]);
  });
});

describe('wrong codes', () => {
  it('at another machine do not block the owner', async () => {
    const { claimCode } = await prepareCashCode();
    const otherAtm = await createTestAtm();

    await countConcurrentOutcomes(6, () => claimCode({}, otherAtm));

    expect(await claimCode()).toMatchObject({ status: 'claimed' });
  });

  it('are limited to 5 for a phone', async () => {
    const { cashCode, claimCode } = await prepareCashCode();

    const outcomes = await countConcurrentOutcomes(12, () => claimCode({ code: getWrongCode(cashCode) }));

    expect(outcomes).toEqual({ wrong_cash_code: 5, rate_limited: 7 });
  });

  it('block the correct code for 15 minutes', async () => {
    const { cashCode, claimCode } = await prepareCashCode();
    await countConcurrentOutcomes(5, () => claimCode({ code: getWrongCode(cashCode) }));
    await expect(claimCode()).rejects.toMatchObject({ status: 429 });

    await advanceTime({ minutes: 15 });

    expect(await claimCode()).toMatchObject({ status: 'claimed' });
  });

  it('are limited to 30 for a machine across phones', async () => {
    const { claimCode } = await prepareCashCode();

    const outcomes = await countConcurrentOutcomes(32, () => claimCode({ phone: generatePhone() }));

    expect(outcomes).toEqual({ wrong_cash_code: 30, rate_limited: 2 });
  });

  it('exclude correct ones', async () => {
    const { user, atm, claimCode } = await prepareCashCode();

    const outcomes = await countConcurrentOutcomes(7, async () =>
      claimCode({ code: (await requestCashCode(user, atm, { usdCents: 2000 })).code }),
    );

    expect(outcomes).toEqual({ ok: 7 });
  });
});
