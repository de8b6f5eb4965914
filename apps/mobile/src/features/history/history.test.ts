import { screen, waitFor } from '@testing-library/react-native';
import { stubRoute } from '../../../test/api-stub.ts';
import { fillField, findButton, pickDate, pressControl, pressControls } from '../../../test/app-driver.tsx';
import { buildPage, buildTransaction } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';

async function openHistory(overrides) {
  const transactions = [buildTransaction(overrides)];
  const listRoute = stubRoute('GET', '/transactions', () => buildPage(transactions));
  const app = await startApp();
  await pressControl('History');
  await screen.findByText('Carlos R.');
  return { ...app, listRoute };
}

it('groups a transaction under its day in El Salvador', async () => {
  await openHistory({ createdAt: '2024-06-08T03:13:00Z' });

  expect(screen.getByText('Friday, June 7')).toBeOnTheScreen();
  expect(screen.getByText('9:13 PM')).toBeOnTheScreen();
});

it('values sats at the transaction’s rate instead of the current one', async () => {
  await openHistory({ type: 'receive', currency: 'BTC', amount: 200_000, rateUsdPerBtc: 60_000 });

  expect(screen.getByText('$120.00')).toBeOnTheScreen();
});

it.each([
  { filter: 'Currency', option: 'Bitcoin', query: { currency: 'BTC' } },
  { filter: 'Type', option: 'Sent', query: { type: 'send,refund,tax' } },
  { filter: 'Date', option: 'Last month', query: { from: '2024-05-01T06:00:00.000Z', to: '2024-06-01T06:00:00.000Z' } },
])('requests the filter $filter: $option', async ({ filter, option, query }) => {
  const { listRoute } = await openHistory();

  await pressControl(filter);
  await pressControl(option);

  await waitFor(() => expect(listRoute.mock.lastCall[0].query).toEqual(query));
});

it('requests a date range from the calendar', async () => {
  const { listRoute } = await openHistory();
  await pressControls('Date', 'Other dates');
  await pickDate('First day', '2024-05-01');
  await pickDate('Last day', '2024-06-09');

  await pressControl('Show these dates');

  const expectedQuery = { from: '2024-05-01T06:00:00.000Z', to: '2024-06-10T06:00:00.000Z' };
  await waitFor(() => expect(listRoute.mock.lastCall[0].query).toEqual(expectedQuery));
});

it('keeps the search field when nothing matches', async () => {
  const { listRoute } = await openHistory();
  listRoute.mockImplementation(() => buildPage([]));

  await fillField('Name or note', 'jose');

  await screen.findByText('Nothing matches');
  expect(screen.getByLabelText('Name or note')).toHaveDisplayValue('jose');
});

describe('a statement', () => {
  it('covers the chosen period', async () => {
    const { services } = await openHistory();
    await pressControl('Export statement');
    await pressControl('Last month');

    await pressControl('Export CSV');

    const { searchParams } = new URL(services.documents.shareCsv.mock.lastCall[0].url);
    expect(Object.fromEntries(searchParams)).toEqual({
      from: '2024-05-01T06:00:00.000Z',
      to: '2024-06-01T06:00:00.000Z',
    });
  });

  it('reports a failed download', async () => {
    const { services } = await openHistory();
    services.documents.shareCsv.mockRejectedValue(new Error('status=500'));
    await pressControl('Export statement');

    await pressControl('Export CSV');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^We couldn’t get your statement/);
  });

  it('is disabled offline', async () => {
    const { device } = await openHistory();
    device.setOnline(false);

    await pressControl('Export statement');

    expect(await findButton('Export CSV')).toBeDisabled();
  });
});
