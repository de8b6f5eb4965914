import { beforeEach, expect, it } from 'vitest';
import { fakeLnd } from '../../../test/bitcoin.ts';
import { createCashier, createOwner, payFromOutside, payInApp, requestCharge } from '../../../test/businesses.ts';
import { startInvoiceWait } from '../../../test/invoice-waits.ts';
import { createTestUser } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';

let owner, cashier, charge;
beforeEach(async () => {
  owner = await createOwner();
  cashier = await createCashier(owner);
  charge = await requestCharge(cashier, 'lightning');
});

function suspendTerminal() {
  return owner.api.updateTerminal(cashier.terminalId, { status: 'suspended' });
}

it.each([{ status: 'suspended' }, { status: 'removed' }, { employeePhone: '7123 4567' }])(
  'makes a Lightning charge unpayable at once after %j',
  async (update) => {
    await owner.api.updateTerminal(cashier.terminalId, update);

    await expect(payFromOutside(charge)).rejects.toThrow('canceled');
  },
);

it.each(['internal', 'lightning'])(
  'makes a charge on the rail %s unpayable in the app after a suspension',
  async (rail) => {
    const openCharge = await requestCharge(cashier, rail);

    await suspendTerminal();

    const response = payInApp(await createTestUser({ usdCents: 1000 }), openCharge);
    await expect(response).rejects.toMatchObject({ code: 'invoice_expired' });
  },
);

it('leaves no open charge when charges race a suspension', async () => {
  const requests = Array.from({ length: 8 }, () => requestCharge(cashier).catch(() => charge));
  await suspendTerminal();

  const charges = await Promise.all((await Promise.all(requests)).map(({ id }) => owner.api.getCharge(id)));

  expect(new Set(charges.map(({ status }) => status))).toEqual(new Set(['expired']));
});

it('leaves the charges of other terminals open', async () => {
  const otherCharge = await requestCharge(await createCashier(owner));

  await suspendTerminal();

  expect(await owner.api.getCharge(otherCharge.id)).toMatchObject({ status: 'open' });
});

it('ends the cashier’s wait with the suspension', async () => {
  const { result } = await startInvoiceWait(cashier, charge.id);

  await suspendTerminal();

  expect(await result).toMatchObject({ code: 'terminal_suspended' });
});

it('cancels at the node when it is reachable again', async () => {
  await fakeLnd.setOnline(false);
  await suspendTerminal();

  await fakeLnd.setOnline(true);
  await runWorkerAfter({ seconds: 2 });

  await expect(payFromOutside(charge)).rejects.toThrow('canceled');
});

it('credits a payment that reached the node before the cancellation', async () => {
  await fakeLnd.payInvoice({ invoice: charge.bolt11 });

  expect(await cashier.api.cancelCharge(charge.id)).toMatchObject({ status: 'paid', transaction: { amount: 725 } });
});

it('makes a charge that the cashier cancels unpayable', async () => {
  await cashier.api.cancelCharge(charge.id);

  await expect(payFromOutside(charge)).rejects.toThrow('canceled');
});
