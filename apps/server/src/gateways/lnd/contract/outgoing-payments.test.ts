import { hash } from 'node:crypto';
import { expect, it } from 'vitest';
import { startLndNetwork } from '../../../../test/lnd-network.ts';
import { waitUntil } from '../../../../test/wait-until.ts';

/** One hop with LND's default policy charges 1 sat plus 1 part per million. */
const ROUTED_INVOICE = { amountMsat: 1_000_000, feeMsat: 1001 };

const network = await startLndNetwork();
const { gateway } = network;

async function startPayment(invoiceOverrides, paymentOverrides) {
  const paymentRequest = await network.createInvoice({ ...ROUTED_INVOICE, ...invoiceOverrides });
  const payment = { paymentRequest, amountSats: null, feeLimitSats: 10, ...paymentOverrides };
  const { paymentHash } = await gateway.decodePaymentRequest(paymentRequest);
  return { payment, paymentHash, ...(await gateway.sendPayment(payment)) };
}

function waitForResult(paymentHash) {
  return waitUntil(async () => {
    const result = await gateway.findPayment(paymentHash);
    expect(result.status).not.toBe('pending');
    return result;
  });
}

it('decodes no malformed invoice', async () => {
  expect(await gateway.decodePaymentRequest('lnbcrt1malformed')).toBeNull();
});

it('probes the routing fee', async () => {
  expect(await gateway.probeFeeMsat(await network.createInvoice(ROUTED_INVOICE))).toBe(1001n);
});

it('reports the routing fee of a payment', async () => {
  const { paymentHash } = await startPayment();

  expect(await waitForResult(paymentHash)).toMatchObject({ status: 'succeeded', feeMsat: 1001n });
});

it('obtains the preimage of an invoice with no amount', async () => {
  const { paymentHash } = await startPayment({ amountMsat: 0 }, { amountSats: 1000 });

  const { preimage } = await waitForResult(paymentHash);

  expect(hash('sha256', Buffer.from(preimage, 'hex'))).toBe(paymentHash);
});

it.each([0, 1])('finds no route with a fee limit of %i sats', async (feeLimitSats) => {
  const { paymentHash } = await startPayment({}, { feeLimitSats });

  expect(await waitForResult(paymentHash)).toMatchObject({ status: 'failed', failure: 'noRoute' });
});

it('reports a canceled invoice as rejected by the recipient', async () => {
  const { paymentHash } = await startPayment({ outcome: 'reject' });

  expect(await waitForResult(paymentHash)).toMatchObject({ status: 'failed', failure: 'rejectedByRecipient' });
});

it('gives the retry of a failed payment another attempt id', async () => {
  const { payment, paymentHash } = await startPayment({}, { feeLimitSats: 0 });
  const { attemptId } = await waitForResult(paymentHash);

  await gateway.sendPayment(payment);

  expect((await waitForResult(paymentHash)).attemptId).not.toBe(attemptId);
});

it('does not report a duplicate of a successful payment as a rejection', async () => {
  const { payment, paymentHash } = await startPayment();
  await waitForResult(paymentHash);

  expect(await gateway.sendPayment(payment)).toEqual({ rejection: null });
});

it('keeps no record of a request that fails validation', async () => {
  const { rejection, paymentHash } = await startPayment({ amountMsat: 0 });

  expect(rejection).toContain('amount');
  expect(await gateway.findPayment(paymentHash)).toBeNull();
});

it.each([
  ['succeed', 'succeeded'],
  ['reject', 'failed'],
])('keeps a held payment pending after its stream ends, until the outcome %s', async (outcome, status) => {
  const { paymentHash } = await startPayment({ outcome: 'hold' });
  expect(await gateway.findPayment(paymentHash)).toEqual({ status: 'pending' });

  await network.resolveHeldPayment(paymentHash, outcome);

  expect(await waitForResult(paymentHash)).toMatchObject({ status });
});
