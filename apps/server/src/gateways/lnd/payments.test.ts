import { expect, it, vi } from 'vitest';
import { createPaymentOperations } from './payments.ts';

const PAYMENT_HASH = 'ab'.repeat(32);

it('sends the fee limit and the timelock limit to the node', async () => {
  const readFirstMessage = vi.fn(async () => ({}));

  await createPaymentOperations({ readFirstMessage }).sendPayment({
    paymentRequest: 'lnbcrt',
    amountSats: null,
    feeLimitSats: 7,
  });

  expect(readFirstMessage.mock.calls[0][1]).toMatchObject({ feeLimitMsat: '7000', cltvLimit: 1008 });
});

it('does not accept a success whose preimage does not match', async () => {
  const readFirstMessage = async () => ({ status: 'SUCCEEDED', paymentPreimage: '00'.repeat(32), feeMsat: '0' });

  await expect(createPaymentOperations({ readFirstMessage }).findPayment(PAYMENT_HASH)).rejects.toThrow('preimage');
});

it('reports an in-flight payment that has a failure reason as pending', async () => {
  const readFirstMessage = async () => ({ status: 'IN_FLIGHT', failureReason: 'FAILURE_REASON_TIMEOUT' });

  expect(await createPaymentOperations({ readFirstMessage }).findPayment(PAYMENT_HASH)).toEqual({ status: 'pending' });
});
