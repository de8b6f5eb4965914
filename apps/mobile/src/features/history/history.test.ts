import { screen, waitFor } from '@testing-library/react-native';
import { stubRoute } from '../../../test/api-stub.ts';
import { pressControl } from '../../../test/app-driver.tsx';
import { buildPage, buildTransaction } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';

async function openHistory(overrides) {
  const transaction = buildTransaction(overrides);
  const listRoute = stubRoute('GET', '/transactions', () => buildPage([transaction]));
  stubRoute('GET', '/transactions/:id', () => transaction);
  const app = await startApp();
  await pressControl('History');
  await screen.findByText('Carlos R.');
  return { ...app, listRoute, transaction };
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

it('opens a detail while offline', async () => {
  const { device } = await openHistory({ note: 'Pupusas' });
  device.setOnline(false);

  await pressControl(/^Carlos R\./);

  expect(await screen.findByLabelText('Note: Pupusas')).toBeOnTheScreen();
});

it('shares a receipt with the complete transaction id', async () => {
  const { services, transaction } = await openHistory();
  await pressControl(/^Carlos R\./);

  await pressControl('Share receipt');

  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(`Transaction ID: ${transaction.id}`));
});
