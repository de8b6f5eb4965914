import { decodePaymentRequest } from '@wallet/dev/fakes/lnd/payment-requests.ts';
import { generateHash } from '@wallet/dev/fakes/lnd/raw-transactions.ts';
import { expect, it } from 'vitest';
import { startLndNetwork } from '../../../../test/lnd-network.ts';
import { waitUntil } from '../../../../test/wait-until.ts';

const network = await startLndNetwork();
const { gateway } = network;

function addInvoice(overrides) {
  return gateway.addInvoice({ amountMsat: 1_000_000n, memo: 'Café ☕', expirySeconds: 900, ...overrides });
}

it('signs an invoice with the key of the node', async () => {
  const { paymentRequest, paymentHash } = await addInvoice();

  expect(decodePaymentRequest(paymentRequest)).toMatchObject({
    paymentHash,
    amountMsat: 1_000_000n,
    description: 'Café ☕',
    payeePublicKey: (await gateway.requireSyncedNode()).publicKey,
  });
});

it('reports the millisatoshis that an invoice with no amount received', async () => {
  const { paymentRequest, paymentHash } = await addInvoice({ amountMsat: null });

  await network.payInvoice({ invoice: paymentRequest, amountMsat: 12_345 });

  await waitUntil(async () => {
    expect(await gateway.findInvoice(paymentHash)).toEqual({ paymentHash, status: 'settled', receivedMsat: 12_345n });
  });
});

it('finds no invoice for an unknown hash', async () => {
  expect(await gateway.findInvoice(generateHash())).toBeNull();
});

it('streams a settlement', async () => {
  const settlements = gateway.watchSettledInvoices(new AbortController().signal);
  const firstSettlement = settlements.next();
  const { paymentRequest, paymentHash } = await addInvoice();

  await network.payInvoice({ invoice: paymentRequest });

  expect((await firstSettlement).value).toEqual({ paymentHash, status: 'settled', receivedMsat: 1_000_000n });
  await settlements.return();
});

it('makes a canceled invoice unpayable', async () => {
  const { paymentRequest, paymentHash } = await addInvoice();

  await gateway.cancelInvoice(paymentHash);

  await expect(network.payInvoice({ invoice: paymentRequest })).rejects.toThrow();
});

it('accepts a repeated cancellation', async () => {
  const { paymentHash } = await addInvoice();
  await gateway.cancelInvoice(paymentHash);

  expect(await gateway.cancelInvoice(paymentHash)).toBe('canceled');
});

it('does not cancel a settled invoice', async () => {
  const paymentHash = await network.payInvoice({ invoice: (await addInvoice()).paymentRequest });

  expect(await gateway.cancelInvoice(paymentHash)).toBe('alreadySettled');
});
