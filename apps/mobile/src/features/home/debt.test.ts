import { screen } from '@testing-library/react-native';
import { stubRoute } from '../../../test/api-stub.ts';
import { findBalance, pressControl } from '../../../test/app-driver.tsx';
import { BUSINESS, openBusinessTab } from '../../../test/business-stubs.ts';
import { buildWallet } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';
import { stubWallet } from '../../../test/transfer-stubs.ts';

const DOLLAR_DEBT = { usdCents: 5000, btcSats: 0 };

it.each([
  { debt: DOLLAR_DEBT, expectedText: /owes \$50\.00 for .* the next dollars it receives\.$/ },
  { debt: { usdCents: 0, btcSats: 30_000 }, expectedText: /owes 30,000 sats for .* the next bitcoin it receives\.$/ },
  {
    debt: { usdCents: 5000, btcSats: 30_000 },
    expectedText: /owes \$50\.00 and 30,000 sats for .* in each currency\.$/,
  },
])('explains the debt $debt on Home', async ({ debt, expectedText }) => {
  stubWallet({ debt });

  await startApp();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows no banner without a debt', async () => {
  await startApp();

  await findBalance('USD', '$120.00');

  expect(screen.queryByText(/owes/)).not.toBeOnTheScreen();
});

it('shows the debt of a frozen wallet', async () => {
  stubWallet({ debt: DOLLAR_DEBT, isFrozen: true });

  await startApp();

  expect(await screen.findByText(/owes \$50\.00/)).toBeOnTheScreen();
});

it('masks the debt while the balances are hidden', async () => {
  stubWallet({ debt: DOLLAR_DEBT });
  await startApp();

  await pressControl('Hide balances');

  expect(await screen.findByText(/owes •••• for/)).toBeOnTheScreen();
});

it('shows the debt of the business wallet on the dashboard', async () => {
  stubRoute('GET', '/wallet', ({ query }) =>
    buildWallet({ debt: query.walletId === BUSINESS.walletId ? DOLLAR_DEBT : undefined }),
  );

  await openBusinessTab();

  expect(await screen.findByText(/owes \$50\.00/)).toBeOnTheScreen();
});
