import { screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse, stubRoute } from '../../../test/api-stub.ts';
import { findButton, pickDate, pressControl } from '../../../test/app-driver.tsx';
import { buildSale, buildSalesSummary, openBusinessTab } from '../../../test/business-stubs.ts';
import { buildPage } from '../../../test/records.ts';

/** Returns the stub of the route that lists the sales. */
async function openSales() {
  const listSales = stubRoute('GET', '/sales', () => buildPage([buildSale()]));
  await openBusinessTab();
  await pressControl('Today’s sales, $7.25, 1 sale');
  return listSales;
}

async function applyFirstDay(date) {
  await pressControl('Date: Today');
  await pickDate('First day', date);
  await pressControl('Show these dates');
}

it('shows negative net sales when refunds exceed the sales', async () => {
  stubRoute('GET', '/sales/summary', () => buildSalesSummary({ refundedCents: 1000, netCents: -275 }));

  await openBusinessTab();

  expect(await screen.findByText('−$2.75')).toBeOnTheScreen();
});

it('stops showing cached totals as today’s after local midnight', async () => {
  const { device } = await openBusinessTab();
  await findButton('Counter, Sofía · $7.25 today, Active');
  device.setOnline(false);
  await screen.findByText(/^Offline/);

  device.advanceClock(15 * 3600);

  expect(await findButton('Today’s sales')).toBeOnTheScreen();
});

it.each([
  ['Date: Today', 'Yesterday', { fromDate: '2024-06-09', toDate: '2024-06-09' }],
  ['Date: Today', 'Last month', { fromDate: '2024-05-01', toDate: '2024-05-31' }],
  ['Terminal', 'Counter, 1 sale, $7.25', { terminalId: 'terminal-id' }],
  ['Cashier', 'Sofía, 1 sale, $7.25', { cashierId: 'cashier-id' }],
])('filters by "%s" and "%s"', async (chipName, optionName, expectedQuery) => {
  const listSales = await openSales();

  await pressControl(chipName);
  await pressControl(optionName);

  await waitFor(() => expect(listSales.mock.lastCall[0].query).toMatchObject(expectedQuery));
});

it('filters by a date range from the calendar', async () => {
  const listSales = await openSales();

  await applyFirstDay('2024-06-03');

  await waitFor(() =>
    expect(listSales.mock.lastCall[0].query).toMatchObject({ fromDate: '2024-06-03', toDate: '2024-06-10' }),
  );
});

it('loads both the sales and their totals at one retry', async () => {
  await openBusinessTab();
  await findButton('Today’s sales, $7.25, 1 sale');
  stubRoute('GET', '/sales', () => buildErrorResponse('rate_limited'));
  stubRoute('GET', '/sales/summary', () => buildErrorResponse('rate_limited'));
  await pressControl(/^Today’s sales/);
  await findButton('Try again');
  stubRoute('GET', '/sales', () => buildPage([buildSale()]));
  stubRoute('GET', '/sales/summary', () => buildSalesSummary());

  await pressControl('Try again');

  expect(await screen.findByText('Total · 1 sale')).toBeOnTheScreen();
});

it('rejects a date range that is too long', async () => {
  await openSales();

  await applyFirstDay('2020-01-01');

  expect(await screen.findByRole('alert')).toHaveTextContent(/earlier date first/);
});
