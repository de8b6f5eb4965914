import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { parseRegtestDestination } from '../../../test/bitcoin.ts';
import { createOwner, makeSale, payFromOutside, requestCharge } from '../../../test/businesses.ts';
import { reduceInventoryTo } from '../../../test/either-balance.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { advanceTime, setRate, treasuryApi } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';

let owner;
beforeEach(async () => {
  owner = await createOwner();
});

it('invoices 7,451 sats for $5.00 at 67,114.09', async () => {
  await setRate(67_114.09);

  const { bolt11 } = await requestCharge(owner, 'lightning', 500);

  expect(parseRegtestDestination(bolt11).amountMsat).toBe(7_451_000n);
});

it('credits exactly $5.00 although the invoice is rounded up', async () => {
  await setRate(67_114.09);

  await makeSale(owner, 500);

  expect(await owner.getBusinessWallet()).toMatchObject({ usdCents: 500, btcSats: 0 });
});

it('honors the locked rate after the price falls', async () => {
  const charge = await requestCharge(owner, 'lightning');
  await setRate(46_000);

  await payFromOutside(charge);

  expect((await owner.api.getCharge(charge.id)).transaction).toMatchObject({ amount: 725, rateUsdPerBtc: 50_000 });
});

it('credits the sats to a business that keeps bitcoin', async () => {
  await owner.api.updateBusiness(owner.business.id, { settlementCurrency: 'BTC' });

  await makeSale(owner, 725);

  expect(await owner.getBusinessWallet()).toMatchObject({ usdCents: 0, btcSats: 14_500 });
});

it('credits an overpayment as bitcoin', async () => {
  await payFromOutside(await requestCharge(owner, 'lightning'), { amountMsat: 15_000_500 });

  expect(await owner.getBusinessWallet()).toMatchObject({ usdCents: 725, btcSats: 500 });
});

it('keeps the legal name out of the invoice', async () => {
  await owner.api.updateBusiness(owner.business.id, { tradeName: null });

  const { bolt11 } = await owner.api.createCharge({ rail: 'lightning', usdCents: 725, note: 'Mesa 3' });

  expect(parseRegtestDestination(bolt11).description).toBe('Mesa 3');
});

it('rejects a Lightning charge while the rate is stale', async () => {
  await advanceTime({ minutes: 5 });

  await expect(requestCharge(owner, 'lightning')).rejects.toMatchObject({ code: 'lightning_charge_unavailable' });
});

it('allows a dollar charge while the rate is stale', async () => {
  await advanceTime({ minutes: 5 });

  expect(await requestCharge(owner, 'internal')).toMatchObject({ status: 'open' });
});

it('counts paid and open charges against the daily conversion limit', async () => {
  await makeSale(owner, 300_000);

  const outcomes = await countConcurrentOutcomes(4, () => requestCharge(owner, 'lightning', 300_000));

  expect(outcomes).toEqual({ ok: 2, lightning_charge_limit_exceeded: 2 });
});

it('does not count a canceled charge against the daily conversion limit', async () => {
  await owner.api.cancelCharge((await requestCharge(owner, 'lightning', 1_000_000)).id);

  expect(await requestCharge(owner, 'lightning', 1_000_000)).toMatchObject({ status: 'open' });
});

describe('a treasury with too few dollars', () => {
  it('rejects a new charge', async () => {
    await reduceInventoryTo(724);

    await expect(requestCharge(owner, 'lightning')).rejects.toMatchObject({ code: 'lightning_charge_limit_exceeded' });
  });

  it('honors an open charge', async () => {
    const charge = await requestCharge(owner, 'lightning');
    await reduceInventoryTo(200);

    await payFromOutside(charge);

    expect(await owner.getBusinessWallet()).toMatchObject({ usdCents: 725 });
  });

  it('repays the overdraft from its next funding', async () => {
    // Repays the overdraft of an earlier test.
    await runWorkerAfter({ seconds: 1 });
    const charge = await requestCharge(owner, 'lightning');
    await reduceInventoryTo(200);
    await payFromOutside(charge);

    await treasuryApi.recordFunding({ id: randomUUID(), type: 'deposit', currency: 'USD', amount: 1000 });
    await runWorkerAfter({ minutes: 1 });

    expect(await treasuryApi.getInventory()).toMatchObject({ usdCents: 475 });
  });
});
