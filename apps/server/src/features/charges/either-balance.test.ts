import { beforeEach, describe, expect, it } from 'vitest';
import { fakeLnd } from '../../../test/bitcoin.ts';
import { createOwner, makeSale, payInApp, requestCharge } from '../../../test/businesses.ts';
import { payAtQuote, prepareTransfer, reduceInventoryTo } from '../../../test/either-balance.ts';
import { buildPaymentRequest, convertAmount, countConcurrentOutcomes } from '../../../test/requests.ts';
import { advanceTime, createTestUser, setRate, testContext } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';

let owner, customer;
beforeEach(async () => {
  // A new hour has no open charges and no net conversions.
  await advanceTime({ hours: 1 });
  await setRate(67_114.09);
  owner = await createOwner();
  customer = await createTestUser({ usdCents: 1000, btcSats: 20_000 });
});

describe('a dollar charge paid from bitcoin', () => {
  let destination;
  beforeEach(async () => {
    destination = (await requestCharge(owner, 'internal', 500)).paymentRequest;
  });

  it('debits sats at the locked rate, rounded up', async () => {
    const request = await prepareTransfer(customer, destination, { currency: 'BTC' });
    await setRate(65_000);

    expect(await customer.api.createTransfer(request)).toMatchObject({ currency: 'BTC', amount: 7451, feeAmount: 0 });
  });

  it('credits the business exactly its dollars', async () => {
    await payAtQuote(customer, destination, { currency: 'BTC' });

    expect(await owner.getBusinessWallet()).toMatchObject({ usdCents: 500, btcSats: 0 });
  });

  it('is not offered while the rate is stale', async () => {
    await advanceTime({ minutes: 5 });

    const { charge } = await customer.api.previewTransfer({ destination, currency: 'USD' });

    expect(charge.paymentOptions).toEqual([{ currency: 'USD', amount: 500 }]);
  });
});

it('refunds from its proceeds a dollar payment to a business that keeps bitcoin', async () => {
  await owner.api.updateBusiness(owner.business.id, { settlementCurrency: 'BTC' });
  const charge = await requestCharge(owner, 'lightning', 500);
  await payInApp(customer, charge);

  await owner.api.createRefund(buildPaymentRequest({ saleId: charge.id, usdCents: 500 }));

  expect(await customer.api.getWallet()).toMatchObject({ usdCents: 1000 });
});

it.each([
  ['inventory', () => reduceInventoryTo(1000)],
  ['hourly limit', () => (testContext.config.hourlyNetConversionLimitCents = 1000)],
])('counts the open charges of all businesses against the %s', async (_name, reduceCapacity) => {
  const owners = [owner, await createOwner(), await createOwner()];
  await reduceCapacity();

  const outcomes = await countConcurrentOutcomes(3, (index) => requestCharge(owners[index], 'lightning', 500));

  expect(outcomes).toEqual({ ok: 2, lightning_charge_limit_exceeded: 1 });
});

it('allows a conversion that reduces a net total above the hourly limit', async () => {
  await makeSale(owner, 5000);
  testContext.config.hourlyNetConversionLimitCents = 1000;

  expect(await convertAmount(customer, 'usdToBtc', 500)).toMatchObject({ status: 'completed' });
});

it('keeps a charge open past its expiry while an in-app payment waits for the node', async () => {
  const charge = await requestCharge(owner, 'lightning');
  fakeLnd.injectFault('CancelInvoice', 'dropRequest');
  await payInApp(customer, charge);

  await advanceTime({ minutes: 6 });
  const pendingCharge = await owner.api.getCharge(charge.id);
  await runWorkerAfter({ seconds: 1 });

  expect([pendingCharge.status, (await owner.api.getCharge(charge.id)).status]).toEqual(['open', 'paid']);
});
