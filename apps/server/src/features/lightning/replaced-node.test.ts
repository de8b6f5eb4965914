import { expect, it, onTestFinished, vi } from 'vitest';
import { createRecipient, fakeLnd, getSats, mineAndScan, sendBitcoin } from '../../../test/bitcoin.ts';
import { advanceTime, createTestUser, testContext } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';
import { createLndGateway } from '../../gateways/lnd/index.ts';
import { processOutgoingPayment } from './process-outgoing-payment.ts';

const OTHER_PUBLIC_KEY = `02${'ab'.repeat(32)}`;

/** The node executes the payment, and the server receives a transport error. */
async function sendWithLostResponse(user) {
  const { sendPayment } = fakeLnd.gateway;
  vi.spyOn(fakeLnd.gateway, 'sendPayment').mockImplementationOnce(async (payment) => {
    await sendPayment(payment);
    throw new Error('connection reset');
  });
  return sendBitcoin(user, await fakeLnd.createInvoice({ amountMsat: 1000 }));
}

/** Runs one attempt as a new process whose node has another key and no payments. */
async function processAtAnotherNode(transactionId) {
  const { publicKey } = fakeLnd.conditions;
  const gateway = createLndGateway(fakeLnd.getSettings());
  onTestFinished(gateway.close);
  const gateways = { ...testContext.gateways, lnd: { ...gateway, findPayment: async () => null } };

  fakeLnd.conditions.publicKey = OTHER_PUBLIC_KEY;
  await processOutgoingPayment({ ...testContext, gateways }, { transactionId });
  fakeLnd.conditions.publicKey = publicKey;
}

it('does not refund a payment of which another node has no record', async () => {
  const user = await createTestUser({ btcSats: 10 });
  const { id } = await sendWithLostResponse(user);
  await advanceTime({ hours: 1 });

  await processAtAnotherNode(id);

  expect(await user.api.getTransaction(id)).toMatchObject({ status: 'pending' });
});

it('credits a deposit that confirmed while another node was scanned', async () => {
  const { recipient, invoice } = await createRecipient({ rail: 'onchain' });
  await fakeLnd.payAddresses([{ address: invoice.address, amountSats: 700 }]);
  const otherNode = { publicKey: OTHER_PUBLIC_KEY, blockHeight: fakeLnd.getBlockHeight() + 50 };
  vi.spyOn(fakeLnd.gateway, 'requireSyncedNode').mockResolvedValueOnce(otherNode);
  vi.spyOn(fakeLnd.gateway, 'listChainTransactions').mockResolvedValueOnce([]);
  await mineAndScan(50);

  await mineAndScan(1);

  expect(await getSats(recipient)).toBe(700);
});

it('settles a payment with a lost response when its node is back', async () => {
  const user = await createTestUser({ btcSats: 10 });
  const { id } = await sendWithLostResponse(user);
  await advanceTime({ hours: 1 });
  await processAtAnotherNode(id);

  await runWorkerAfter({ minutes: 1 });

  expect(await user.api.getTransaction(id)).toMatchObject({ status: 'completed' });
});
