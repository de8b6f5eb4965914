import { beforeEach, expect, it } from 'vitest';
import { getSats } from '../../../test/bitcoin.ts';
import { preparePartialInvoice } from '../../../test/console-actions.ts';
import { createTreasuryApi } from '../../../test/reconciliation.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';

const api = await createTreasuryApi();

let recipient, invoice;
beforeEach(async () => {
  ({ recipient, invoice } = await preparePartialInvoice());
});

async function findListedInvoice() {
  return (await api.listPartialInvoices()).items.find(({ id }) => id === invoice.id);
}

it('lists an invoice with the sats that the node kept', async () => {
  expect(await findListedInvoice()).toMatchObject({
    username: recipient.username,
    amountSats: 1000,
    receivedSats: 600,
  });
});

it('credits the kept sats once under concurrent requests', async () => {
  const outcomes = await countConcurrentOutcomes(3, () => api.creditPartialInvoice(invoice.id));

  expect(outcomes).toEqual({ ok: 1, case_already_decided: 2 });
  expect(await getSats(recipient)).toBe(600);
});

it('omits a credited invoice from the list', async () => {
  await api.creditPartialInvoice(invoice.id);

  expect(await findListedInvoice()).toBeUndefined();
});

it('does not show a credited invoice as paid', async () => {
  await api.creditPartialInvoice(invoice.id);

  expect(await recipient.api.getInvoice(invoice.id)).toMatchObject({ status: 'expired' });
});
