import { screen } from '@testing-library/react-native';
import { buildErrorResponse, stubRoute } from '../../../test/api-stub.ts';
import { enterPin, enterTransfer, findButton, pasteText, pressControl } from '../../../test/app-driver.tsx';
import { ADDRESS, buildBitcoinTransaction, buildOnchainPreview } from '../../../test/bitcoin-records.ts';
import { buildPage, PIN } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';
import { stubBitcoinTransfer, stubWallet } from '../../../test/transfer-stubs.ts';

beforeEach(() => stubWallet({ usdCents: 0 }));

async function reviewPayment(amountBtc) {
  await pasteText(await startApp(), `bitcoin:${ADDRESS}?amount=${amountBtc}`);
  await screen.findByText('Network fee');
}

async function chooseSpeed(optionName) {
  await pressControl('Arrives: In about 30 minutes');
  await pressControl(optionName);
}

async function confirmPayment() {
  await pressControl('Confirm and send');
  await enterPin(PIN);
}

it('sends the fee of the chosen speed', async () => {
  const transferRoute = stubBitcoinTransfer({ rail: 'onchain' });
  await reviewPayment('0.0002');

  await chooseSpeed('Fast, In about 10 minutes, 1,600 sats');
  await confirmPayment();

  await screen.findByText('Done');
  expect(transferRoute.mock.calls).toMatchObject([[{ body: { amount: 20_000, speed: 'fast', feeAmount: 1600 } }]]);
});

it('shows the same dollar fee among the speeds as on Review', async () => {
  // At $50,000, the fee alone is worth 40.6 cents, and it adds 41 cents to the total.
  stubRoute('POST', '/transfers/preview', ({ body }) => buildOnchainPreview(body, 812));
  await reviewPayment('0.0002001');
  await screen.findByText('812 sats · $0.41');

  await pressControl('Arrives: In about 30 minutes');

  expect(await screen.findByText('$0.41')).toBeOnTheScreen();
});

it('takes the chosen fee out of the amount for Send all', async () => {
  const transferRoute = stubBitcoinTransfer({ rail: 'onchain' });
  await pasteText(await startApp(), ADDRESS);

  await pressControl('Send all');
  await pressControl('Review');
  await chooseSpeed('Slow, In about 4 hours, 200 sats');
  await confirmPayment();

  await screen.findByText('Done');
  expect(transferRoute.mock.calls).toMatchObject([[{ body: { amount: 49_800, feeAmount: 200 } }]]);
});

it('selects the slow speed when a faster Send all would leave dust', async () => {
  stubRoute('POST', '/transfers/preview', ({ body }) => buildOnchainPreview(body, 49_800));
  await pasteText(await startApp(), ADDRESS);

  await pressControl('Send all');
  await pressControl('Review');

  expect(await screen.findByText('37,550 sats')).toBeOnTheScreen();
});

it('disables Review below the dust limit of the address', async () => {
  await startApp();

  await enterTransfer(ADDRESS, '293');

  expect(screen.getByRole('alert')).toHaveTextContent('The minimum is 294 sats');
  expect(await findButton('Review')).toBeDisabled();
});

it.each([
  { amountBtc: '0.00001599', warningCount: 1 },
  { amountBtc: '0.00001600', warningCount: 0 },
])('shows $warningCount warnings for an 800-sat fee on $amountBtc BTC', async ({ amountBtc, warningCount }) => {
  await reviewPayment(amountBtc);

  expect(screen.queryAllByText(/^The fee is more than half/)).toHaveLength(warningCount);
});

it('warns that an 800-sat fee exceeds an amount of 799 sats', async () => {
  await reviewPayment('0.00000799');

  expect(screen.getByText(/^The fee is more than the amount/)).toBeOnTheScreen();
});

it('shows the new fee after the server rejects the approved one', async () => {
  stubRoute('POST', '/transfers', () => buildErrorResponse('fee_changed'));
  await reviewPayment('0.0002');
  stubRoute('POST', '/transfers/preview', ({ body }) => buildOnchainPreview(body, 2000));

  await confirmPayment();

  expect(await screen.findByLabelText('Network fee: 2,000 sats · $1.00')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/^Not sent/);
});

it('reports a node outage before it asks for an amount', async () => {
  stubRoute('GET', '/bitcoin/status', () => ({ network: 'regtest', isAvailable: false }));

  await pasteText(await startApp(), ADDRESS);

  expect(await screen.findByText('Bitcoin payments are paused')).toBeOnTheScreen();
});

it('shows the chain’s record of a payment in its detail', async () => {
  const chainFields = { txid: 'cd'.repeat(32), confirmationCount: 3, requiredConfirmationCount: 2 };
  const transaction = buildBitcoinTransaction({ rail: 'onchain', counterparty: ADDRESS, ...chainFields });
  stubRoute('GET', '/transactions', () => buildPage([transaction]));
  stubRoute('GET', '/transactions/:id', () => transaction);
  await startApp();

  await pressControl(/^Bitcoin payment, /);

  expect(await screen.findByLabelText('Bitcoin network ID: cdcdcd…cdcd')).toBeOnTheScreen();
  expect(screen.getByLabelText('Confirmations: 3')).toBeOnTheScreen();
  expect(screen.getByText(/^bcrt 1qmq xfh7 /)).toBeOnTheScreen();
});
