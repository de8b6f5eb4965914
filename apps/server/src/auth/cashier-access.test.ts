import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createCashier, createOwner, makeSale, requestCharge } from '../../test/businesses.ts';
import { listProtectedRoutes } from '../../test/protected-routes.ts';
import { advanceTime, testApiUrl } from '../../test/test-server.ts';

const BALANCES = { usdCents: 86_420_013, btcSats: 97_531_024 };

let owner, cashier, otherCashier;
beforeEach(async () => {
  owner = await createOwner(BALANCES);
  cashier = await createCashier(owner);
  otherCashier = await createCashier(owner);
});

async function callRoute(route, token, id) {
  const [method, url] = route.split(' ');
  const response = await fetch(`${testApiUrl}${url.replace(/:\w+/g, id)}?walletId=${owner.business.walletId}`, {
    method,
    headers: { authorization: `Bearer ${token}` },
  });
  return { route, text: await response.text() };
}

/** Calls every protected route as a cashier. A `DELETE` can end its session, so each gets another cashier. */
async function walkRoutes() {
  const saleId = await makeSale(cashier, 725);
  const responses = [];
  for (const route of await listProtectedRoutes()) {
    const { token } = route.startsWith('DELETE') ? await createCashier(owner) : cashier;
    responses.push(await callRoute(route, token, saleId));
  }
  return responses;
}

it('denies a cashier every route but those of its session, charges and sales', async () => {
  const responses = await walkRoutes();

  const allowedRoutes = responses.filter(({ text }) => JSON.parse(text).code !== 'forbidden').map(({ route }) => route);
  expect(allowedRoutes).toEqual([
    'DELETE /auth/session',
    'DELETE /auth/session/terminal',
    'DELETE /cashier/terminals/:id',
    'GET /auth/session',
    'GET /cashier/status',
    'GET /invoices/:id',
    'GET /sales',
    'GET /sales/summary',
    'POST /invoices',
    'POST /invoices/:id/cancel',
    'PUT /auth/session/terminal',
  ]);
});

it('shows a cashier no balance on any route', async () => {
  const text = JSON.stringify(await walkRoutes());

  const { usdCents, btcSats } = await owner.getBusinessWallet();
  expect(text).not.toMatch(new RegExp(`\\b(${usdCents}|${btcSats}|btcSats)\\b`));
});

it.each(['getCharge', 'cancelCharge'])('responds 404 to %s for any invoice but its terminal’s', async (method) => {
  const invoices = [
    await requestCharge(otherCashier),
    await requestCharge(owner),
    await owner.api.createInvoice({ rail: 'lightning', walletId: owner.business.walletId }),
  ];

  const results = await Promise.allSettled(invoices.map(({ id }) => cashier.api[method](id)));

  expect(results.map(({ reason }) => reason?.status)).toEqual([404, 404, 404]);
});

it('hides an owner’s own wallets while that owner is at a terminal', async () => {
  const invoice = await owner.api.createInvoice({ rail: 'lightning' });
  const ownerAsCashier = await createCashier(owner, owner.phone);

  await expect(ownerAsCashier.api.getInvoice(invoice.id)).rejects.toMatchObject({ status: 404 });
});

it.each([
  { rail: 'onchain' },
  { rail: 'lightning', amountSats: 1000 },
  { rail: 'internal', usdCents: 100, walletId: randomUUID() },
])('denies a cashier the invoice request %j', async (request) => {
  await expect(cashier.api.createInvoice(request)).rejects.toMatchObject({ status: 403 });
});

it('ignores a cashier’s request for another terminal’s sales', async () => {
  const saleId = await makeSale(cashier, 300);
  await makeSale(otherCashier, 500);
  const filter = { terminalId: otherCashier.terminalId };

  expect((await cashier.api.listSales(filter)).items).toMatchObject([{ id: saleId }]);
  expect(await cashier.api.getSalesSummary(filter)).toMatchObject({ grossCents: 300 });
});

it('ignores a cashier’s request for an earlier day', async () => {
  await makeSale(cashier, 300);
  await advanceTime({ days: 1 });

  expect((await cashier.api.listSales({ fromDate: '2027-01-01' })).items).toEqual([]);
});

it('does not let a cashier open or leave another employee’s terminal', async () => {
  const { terminalId } = otherCashier;

  await expect(cashier.api.openTerminal({ terminalId })).rejects.toMatchObject({ code: 'terminal_removed' });
  await expect(cashier.api.leaveTerminal(terminalId)).rejects.toMatchObject({ code: 'terminal_removed' });
});
