import { getLocalDate, getStartOfLocalDay } from '@wallet/domain';
import { addHours } from 'date-fns/addHours';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { beforeEach, expect, it } from 'vitest';
import { createCashier, createOwner, makeSale } from '../../../test/businesses.ts';
import { buildPaymentRequest } from '../../../test/requests.ts';
import { advanceTime, createTestUser, setRate, testContext } from '../../../test/test-server.ts';

const customer = await createTestUser({ usdCents: 10_000 });

let owner, cashier;
beforeEach(async () => {
  // Each test starts one second before local midnight.
  const now = testContext.clock.getNow();
  await advanceTime({ seconds: differenceInSeconds(addHours(getStartOfLocalDay(now), 24), now) - 1 });
  await setRate(50_000);
  owner = await createOwner();
  cashier = await createCashier(owner);
});

async function sumPostingsOfToday() {
  const postings = await testContext.database
    .selectFrom('postings')
    .innerJoin('journalEntries', 'journalEntries.id', 'postings.entryId')
    .select('amount')
    .where('accountId', '=', `${owner.business.walletId}:available:USD`)
    .where('createdAt', '>=', getStartOfLocalDay(testContext.clock.getNow()))
    .execute();
  return postings.reduce((sum, posting) => sum + posting.amount, 0);
}

it('equals the ledger across local midnight and refunds', async () => {
  const earlierSaleId = await makeSale(cashier, 1999, customer);
  await advanceTime({ seconds: 1 });
  const saleId = await makeSale(cashier, 725, customer);
  await makeSale(owner, 501);
  await owner.api.createRefund(buildPaymentRequest({ saleId: earlierSaleId, usdCents: 333 }));
  await owner.api.createRefund(buildPaymentRequest({ saleId, usdCents: 25 }));

  const summary = await owner.api.getSalesSummary();

  expect(summary).toMatchObject({ saleCount: 2, grossCents: 1226, refundedCents: 358, netCents: 868 });
  expect(await sumPostingsOfToday()).toBe(868);
});

it('totals a range by local hour', async () => {
  const fromDate = getLocalDate(testContext.clock.getNow());
  await makeSale(cashier, 300);
  await advanceTime({ seconds: 1 });
  await makeSale(cashier, 500);

  const { hourlyGrossCents } = await owner.api.getSalesSummary({ fromDate });

  expect(hourlyGrossCents).toEqual([500, ...Array(22).fill(0), 300]);
});

it('totals by terminal and by cashier', async () => {
  await Promise.all([makeSale(cashier, 300), makeSale(cashier, 400), makeSale(owner, 200), makeSale(owner, 50)]);

  expect(await owner.api.getSalesSummary()).toMatchObject({
    terminals: [
      { terminalName: 'Front counter', saleCount: 2, grossCents: 700 },
      { terminalId: null, saleCount: 2, grossCents: 250 },
    ],
    cashiers: [
      { cashierName: 'Sofía', grossCents: 700 },
      { cashierId: owner.userId, grossCents: 250 },
    ],
  });
});

it.each(['terminalId', 'cashierId'])('filters by %s', async (field) => {
  const saleId = await makeSale(cashier, 300);
  await makeSale(owner, 200);
  const filter = { [field]: field === 'terminalId' ? cashier.terminalId : cashier.userId };

  expect((await owner.api.listSales(filter)).items).toMatchObject([{ id: saleId }]);
  expect(await owner.api.getSalesSummary(filter)).toMatchObject({ grossCents: 300 });
});

it('keeps a sale’s terminal and cashier after the terminal is removed', async () => {
  const saleId = await makeSale(cashier, 300);

  await owner.api.updateTerminal(cashier.terminalId, { status: 'removed' });

  expect(await owner.api.getSale(saleId)).toMatchObject({ terminalName: 'Front counter', cashierName: 'Sofía' });
});

it('pages through sales of the same instant, newest first', async () => {
  const saleIds = [];
  for (let index = 0; index < 32; index += 1) {
    saleIds.unshift(await makeSale(cashier, 1, customer));
  }

  const firstPage = await owner.api.listSales();
  const secondPage = await owner.api.listSales({ cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map((sale) => sale.id)).toEqual(saleIds);
});

it.each([
  { fromDate: '2027-01-02', toDate: '2027-01-01' },
  { fromDate: '2026-01-01', toDate: '2027-01-02' },
])('rejects the range %j', async (range) => {
  await expect(owner.api.getSalesSummary(range)).rejects.toMatchObject({ code: 'invalid_date_range' });
});

it('hides a sale from another business', async () => {
  const saleId = await makeSale(cashier, 300);
  const { api } = await createOwner();

  await expect(api.getSale(saleId)).rejects.toMatchObject({ status: 404 });
});

it('lists no sales for the terminal of another business', async () => {
  await makeSale(cashier, 300);
  const { api } = await createOwner();

  expect((await api.listSales({ terminalId: cashier.terminalId })).items).toEqual([]);
});
