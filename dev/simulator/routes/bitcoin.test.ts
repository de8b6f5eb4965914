import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createRecipient, fakeLnd, getSats, sendBitcoin } from '../../../apps/server/test/bitcoin.ts';
import { createTestUser, testContext } from '../../../apps/server/test/test-server.ts';
import { startFakeLnd } from '../../fakes/lnd/start-fake-lnd.ts';
import { createSimulator } from '../create-simulator.ts';

const simulator = createSimulator(testContext);
afterAll(() => simulator.close());

function sendRequest(url, body, method = 'POST') {
  return simulator.inject({ method, url, body });
}

it('credits a Lightning payment before it responds', async () => {
  const { recipient, invoice } = await createRecipient({ rail: 'lightning', amountSats: 1000 });

  await sendRequest('/lightning/payments', { invoice: invoice.paymentRequest });

  expect(await getSats(recipient)).toBe(1000);
});

it('responds 422 to an invoice that is already paid', async () => {
  const { invoice } = await createRecipient({ rail: 'lightning', amountSats: 1000 });
  await fakeLnd.payInvoice({ invoice: invoice.paymentRequest });

  expect((await sendRequest('/lightning/payments', { invoice: invoice.paymentRequest })).statusCode).toBe(422);
});

it('settles a held payment before it responds', async () => {
  const user = await createTestUser({ btcSats: 2000 });
  const response = await sendRequest('/lightning/invoices', { amountMsat: 1_000_000, outcome: 'hold', feeSats: 3 });
  await sendBitcoin(user, response.json().invoice, { maxFeeAmount: 10 });

  await sendRequest('/lightning/resolutions', { outcome: 'succeed' });

  expect(await getSats(user)).toBe(997);
});

it('credits a deposit that confirmed while the node was offline when it reconnects', async () => {
  const { recipient, invoice } = await createRecipient({ rail: 'onchain' });
  await sendRequest('/node', { isOnline: false }, 'PUT');
  await sendRequest('/chain/payments', { address: invoice.address, amountSats: 5000 });
  await sendRequest('/chain/blocks', { blockCount: 2 });

  await sendRequest('/node', { isOnline: true }, 'PUT');

  expect(await getSats(recipient)).toBe(5000);
});

it('keeps the invoices and the chain of the fake node across a restart', async () => {
  const { invoice } = await createRecipient({ rail: 'lightning', amountSats: 1000 });
  const paymentHash = await fakeLnd.payInvoice({ invoice: invoice.paymentRequest });

  const { gateway, stop } = await startFakeLnd(testContext);
  onTestFinished(stop);

  expect(await gateway.findInvoice(paymentHash)).toMatchObject({ status: 'settled' });
  expect(new Set(await gateway.listChainTransactions(0))).toEqual(
    new Set(await fakeLnd.gateway.listChainTransactions(0)),
  );
});
