import { describe, expect, it, vi } from 'vitest';
import { createRecipient, fakeLnd, getSats, mineAndScan, sendBitcoin } from '../../../test/bitcoin.ts';
import { createOwner, payFromOutside, requestCharge } from '../../../test/businesses.ts';
import { createBankCustomer, getUsdCents, prepareCashCode } from '../../../test/dollar-transfers.ts';
import { createDollarRecipient } from '../../../test/either-balance.ts';
import { pauseFeature, resumeFeature } from '../../../test/pauses.ts';
import { buildPaymentRequest } from '../../../test/requests.ts';
import { createTestUser, testContext } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';
import { requireTransaction } from '../../ledger/transactions.ts';
import { runReconciliation } from '../reconciliation/index.ts';
import { pauseAfterRestore } from './index.ts';

const { database, fakes } = testContext;

function failNextCall(gateway, methodName) {
  vi.spyOn(gateway, methodName).mockRejectedValueOnce(new Error('connection refused'));
}

async function getStatus({ id }) {
  return (await requireTransaction(database, id)).status;
}

async function runWorkerAndConfirm() {
  await runWorkerAfter({ minutes: 1 });
  await mineAndScan(2);
}

// Each of these returns an accepted payment that has not reached its rail.

async function acceptLightningPayment() {
  const invoice = await fakeLnd.createInvoice({ amountMsat: 1000 });
  failNextCall(fakeLnd.gateway, 'findPayment');
  return { ...(await sendBitcoin(await createTestUser({ btcSats: 10 }), invoice)), invoice };
}

async function acceptWithdrawal() {
  failNextCall(fakeLnd.gateway, 'signWithdrawal');
  return sendBitcoin(await createTestUser({ btcSats: 9000 }), fakeLnd.createAddress(), {
    amount: 1000,
    maxFeeAmount: 5000,
  });
}

async function acceptBankTransfer() {
  return (await createBankCustomer()).requestTransfer('withdraw', 100);
}

async function acceptTaxPayment() {
  const { api, business } = await createOwner({ usdCents: 100 });
  const { formNumber, period, amountDueCents } = await fakes.tax.issueForm({
    taxId: business.taxId,
    amountDueCents: 100,
  });
  failNextCall(fakes.tax.gateway, 'submitPayment');
  return api.createTaxPayment(buildPaymentRequest({ formNumber, period, amountDueCents, currency: 'USD' }));
}

describe.each([
  ['lightning', acceptLightningPayment],
  ['onchain', acceptWithdrawal],
  ['bank', acceptBankTransfer],
  ['tax', acceptTaxPayment],
])('an accepted %s payment', (feature, acceptPayment) => {
  it('does not start during a pause', async () => {
    const payment = await acceptPayment();
    await pauseFeature(feature);

    await runWorkerAndConfirm();

    expect(await getStatus(payment)).toBe('pending');
  });

  it('completes after the resume', async () => {
    const payment = await acceptPayment();
    await pauseFeature(feature);
    await runWorkerAndConfirm();

    await resumeFeature(feature);
    await runWorkerAndConfirm();

    expect(await getStatus(payment)).toBe('completed');
  });
});

describe.each([
  ['lightning', acceptLightningPayment],
  ['onchain', acceptWithdrawal],
])('an accepted %s payment that times out', (feature, acceptPayment) => {
  it('is refunded during an operator’s pause', async () => {
    const payment = await acceptPayment();
    await pauseFeature(feature);

    await runWorkerAfter({ hours: 2 });

    expect(await getStatus(payment)).toBe('failed');
  });

  it('stays reserved after a restore', async () => {
    const payment = await acceptPayment();
    await pauseAfterRestore(testContext);

    await runWorkerAfter({ hours: 2 });

    expect(await getStatus(payment)).toBe('pending');
  });
});

describe('after a restore', () => {
  async function reconcileAndResume(feature) {
    const { id } = await runReconciliation(testContext);
    await resumeFeature(feature, { acknowledgement: { reconciliationId: id, reason: 'Sent after the backup' } });
  }

  it('does not refund a sent Lightning payment if the resume precedes the worker', async () => {
    const payment = await acceptLightningPayment();
    await fakeLnd.gateway.sendPayment({ paymentRequest: payment.invoice, amountSats: null, feeLimitSats: 0 });
    await pauseAfterRestore(testContext);

    await reconcileAndResume('lightning');
    await runWorkerAfter({ minutes: 1 });

    expect(await getStatus(payment)).toBe('completed');
  });

  it('does not pay a broadcast withdrawal again if the resume precedes the worker', async () => {
    const { id, counterparty: address, amount: amountSats } = await acceptWithdrawal();
    const signed = await fakeLnd.gateway.signWithdrawal({ withdrawalId: id, address, amountSats, satsPerKw: 500 });
    await fakeLnd.gateway.publishTransaction(signed.rawTransaction);
    await pauseAfterRestore(testContext);

    await reconcileAndResume('onchain');
    await runWorkerAndConfirm();

    expect(fakeLnd.getReceivedSats(address)).toBe(1000);
  });

  it('pauses before it processes an overdue withdrawal', async () => {
    const withdrawal = await acceptWithdrawal();
    await database.updateTable('databaseIdentity').set({ objectIds: 'another database' }).execute();

    await runWorkerAfter({ hours: 2 });

    expect(await getStatus(withdrawal)).toBe('pending');
  });

  it('keeps a cash code reserved that a machine may have served', async () => {
    const { cashCode } = await prepareCashCode();
    await pauseAfterRestore(testContext);

    await runWorkerAfter({ days: 1 });

    expect(await getStatus(cashCode)).toBe('pending');
  });
});

describe('during a pause, the worker settles', () => {
  it('a bank transfer whose response was lost', async () => {
    const transfer = await (await createBankCustomer({ outcome: 'dropResponse' })).requestTransfer('withdraw', 100);
    await runWorkerAfter({ seconds: 1 });
    await pauseFeature('bank');

    await runWorkerAfter({ minutes: 1 });

    expect(await getStatus(transfer)).toBe('completed');
  });

  it('a Lightning payment that was in flight', async () => {
    const invoice = await fakeLnd.createInvoice({ amountMsat: 1000, outcome: 'hold' });
    const payment = await sendBitcoin(await createTestUser({ btcSats: 10 }), invoice);
    await pauseFeature('lightning');

    await fakeLnd.resolveHeldPayment(payment.externalRef, 'succeed');
    await runWorkerAfter({ minutes: 1 });

    expect(await getStatus(payment)).toBe('completed');
  });

  it('a withdrawal that the node broadcast after the restored backup was taken', async () => {
    const { id, counterparty: address, amount: amountSats } = await acceptWithdrawal();
    const signed = await fakeLnd.gateway.signWithdrawal({ withdrawalId: id, address, amountSats, satsPerKw: 500 });
    await fakeLnd.gateway.publishTransaction(signed.rawTransaction);
    await mineAndScan(50);
    await pauseAfterRestore(testContext);

    await runWorkerAfter({ hours: 8 });

    expect(await requireTransaction(database, id)).toMatchObject({ status: 'completed', txid: signed.txid });
  });

  it('a Lightning payment that the node sent after the restored backup was taken', async () => {
    const payment = await acceptLightningPayment();
    await fakeLnd.gateway.sendPayment({ paymentRequest: payment.invoice, amountSats: null, feeLimitSats: 0 });
    await pauseAfterRestore(testContext);

    await runWorkerAfter({ hours: 2 });
    await runWorkerAfter({ minutes: 1 });

    expect(await getStatus(payment)).toBe('completed');
  });
});

describe('money that arrives during a pause', () => {
  it('is credited to an earlier Lightning invoice', async () => {
    const { recipient, invoice } = await createRecipient({ rail: 'lightning', amountSats: 700 });
    await pauseFeature('lightning');

    await payFromOutside(invoice);

    expect(await getSats(recipient)).toBe(700);
  });

  it('is credited to an earlier address', async () => {
    const { recipient, invoice } = await createRecipient({ rail: 'onchain' });
    await pauseFeature('onchain');

    await fakeLnd.payAddresses([{ address: invoice.address, amountSats: 700 }]);
    await mineAndScan(2);

    expect(await getSats(recipient)).toBe(700);
  });

  it('is credited from an ATM that had claimed the code', async () => {
    const { user, atm, claimCode } = await prepareCashCode({ type: 'deposit' });
    const claim = await claimCode();
    await pauseFeature('atm');

    await atm.api.reportClaim(claim.id, { usdCents: 10_000 });

    expect(await getUsdCents(user)).toBe(40_000);
  });

  it('stays in bitcoin for a recipient who receives dollars', async () => {
    const recipient = await createDollarRecipient();
    await pauseFeature('conversion');

    await sendBitcoin(await createTestUser({ btcSats: 2000 }), recipient.username, { amount: 2000 });

    expect((await recipient.api.listTransactions()).items).toMatchObject([
      { currency: 'BTC', amount: 2000, unconvertedReason: 'receipt_conversion_paused' },
    ]);
  });

  it('is converted for an earlier Lightning charge, whose rate is locked', async () => {
    const owner = await createOwner();
    const charge = await requestCharge(owner, 'lightning');
    await pauseFeature('conversion');

    await payFromOutside(charge);

    expect(await owner.getBusinessWallet()).toMatchObject({ usdCents: 725 });
  });
});
