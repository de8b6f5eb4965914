import { screen } from '@testing-library/react-native';
import { buildErrorResponse, dropConnection, SERVER_TIME, stubRoute } from '../../../test/api-stub.ts';
import { fillField, findButton, pressControl, pressKeys } from '../../../test/app-driver.tsx';
import { ADDRESS, buildBitcoinTransaction, buildInvoice } from '../../../test/bitcoin-records.ts';
import { createFakeRateSource } from '../../../test/fake-rate-source.ts';
import { triggerPolls } from '../../../test/polls.ts';
import { buildWallet } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';

const PAID_FIELDS = { status: 'paid', transaction: buildBitcoinTransaction({ type: 'receive' }) };

/** Opens a tab of Receive. `updateInvoice` changes the server's record of the latest invoice. */
async function openTab(tabName, appOptions) {
  const invoices = [];
  const createRoute = stubRoute('POST', '/invoices', ({ body }) => {
    invoices.push(buildInvoice(body));
    return invoices.at(-1);
  });
  const pollRoute = stubRoute('GET', '/invoices/:id', ({ params }) => invoices.find(({ id }) => id === params.id));
  const app = await startApp(appOptions);
  await pressControl('Receive');
  await pressControl(tabName);
  await screen.findByLabelText(/^QR code/);
  return { ...app, createRoute, pollRoute, updateInvoice: (changes) => Object.assign(invoices.at(-1), changes) };
}

it('shares the in-app code as a sentence with its link', async () => {
  const { services } = await openTab('In-app');

  await pressControl('Share');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'Pay me from any Lightning wallet at ana@wallet.example, or with Bitcoin Dollar Wallet: bitcoindollarwallet://pay/ana',
  );
});

it('copies the Lightning address', async () => {
  const { services } = await openTab('In-app');

  await pressControl('Lightning address: ana@wallet.example');

  expect(await services.clipboard.readText()).toBe('ana@wallet.example');
});

describe('Receive bitcoin as', () => {
  async function chooseDollars() {
    await pressControl('Receive bitcoin as: Bitcoin');
    await pressControl(/^Dollars, Converted/);
  }

  it('changes the wallet’s setting from the in-app tab', async () => {
    const wallet = buildWallet();
    stubRoute('GET', '/wallet', () => wallet);
    stubRoute('PATCH', '/wallet', ({ body }) => Object.assign(wallet, body));
    await openTab('In-app');

    await chooseDollars();

    expect(await findButton('Receive bitcoin as: Dollars')).toBeOnTheScreen();
  });

  it('keeps the previous choice when the setting cannot be saved', async () => {
    stubRoute('PATCH', '/wallet', dropConnection);
    await openTab('In-app');

    await chooseDollars();

    await screen.findByRole('alert');
    expect(screen.getByLabelText(/^Bitcoin, Its value/)).toBeChecked();
  });

  it.each([
    ['Lightning', 'lightning'],
    ['On-chain', 'onchain'],
  ])('is overridden for a new code on the %s tab', async (tabName, rail) => {
    const { createRoute } = await openTab(tabName);

    await chooseDollars();

    await findButton('Receive bitcoin as: Dollars');
    expect(createRoute.mock.lastCall[0].body).toEqual({ rail, receiveAs: 'USD' });
  });
});

describe('the on-chain tab', () => {
  it('copies the bare address in lower case', async () => {
    const { services } = await openTab('On-chain');

    await pressControl('Copy');

    expect(await services.clipboard.readText()).toBe(ADDRESS);
  });

  it('keeps its address when the user switches tabs', async () => {
    const { createRoute } = await openTab('On-chain');

    await pressControl('In-app');
    await pressControl('On-chain');

    await screen.findByLabelText('QR code of your bitcoin address');
    expect(createRoute).toHaveBeenCalledTimes(1);
  });

  it('requests a fresh address when Receive is opened again', async () => {
    const { createRoute } = await openTab('On-chain');
    await pressControl('Close');

    await pressControl('Receive');
    await pressControl('On-chain');

    await screen.findByLabelText('QR code of your bitcoin address');
    expect(createRoute).toHaveBeenCalledTimes(2);
  });

  it('shows the confirmation progress of a deposit', async () => {
    const { updateInvoice } = await openTab('On-chain');
    const chainFields = { rail: 'onchain', txid: 'cd'.repeat(32), confirmationCount: 1, requiredConfirmationCount: 2 };

    updateInvoice({ transaction: buildBitcoinTransaction({ type: 'receive', status: 'pending', ...chainFields }) });

    expect(await screen.findByText('1 of 2 confirmations')).toBeOnTheScreen();
  });
});

describe('the Lightning tab', () => {
  it('creates an invoice from the amount screen', async () => {
    const { createRoute } = await openTab('Lightning');
    await pressControl('Add an amount');

    await pressKeys('1000');
    await fillField('Note for the payer', 'Lunch');
    await pressControl('Create invoice');

    await screen.findByText('$0.50 · Lunch');
    expect(createRoute.mock.lastCall[0].body).toEqual({ rail: 'lightning', amountSats: 1000, note: 'Lunch' });
  });

  it('rounds a dollar amount up to whole sats', async () => {
    const rateSource = createFakeRateSource();
    rateSource.getLatestRate.mockResolvedValue({ usdPerBtc: 67_114.09, fetchedAt: SERVER_TIME, isStale: false });
    await openTab('Lightning', { rateSource });
    await pressControl('Add an amount');

    await pressControl('$0.00, switch unit');
    await pressKeys('5');
    await pressControl('Create invoice');

    expect(await findButton('7,451 sats, change amount or note')).toBeOnTheScreen();
  });

  it('learns of the payment through a long poll', async () => {
    const { pollRoute, updateInvoice } = await openTab('Lightning');

    updateInvoice(PAID_FIELDS);

    await screen.findByText('+21,000 sats');
    expect(pollRoute.mock.lastCall[0].query).toEqual({ timeoutSeconds: '5' });
  });

  it('hides the QR code after 16 minutes without a response', async () => {
    const { device, pollRoute } = await openTab('Lightning');
    pollRoute.mockReturnValue(Response.error());
    device.setOnline(false);
    await screen.findByText('It can still be paid');

    device.advanceClock(16 * 60);

    expect(await findButton('New invoice')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^QR code/)).toBeNull();
  });

  it('shows a paid invoice as paid after its expiry time', async () => {
    const { updateInvoice } = await openTab('Lightning');

    updateInvoice({ ...PAID_FIELDS, expiresAt: '2024-06-10T15:40:00Z' });

    expect(await screen.findByText('Paid to your Bitcoin balance')).toBeOnTheScreen();
  });

  it('shows a payment that settles after the invoice expired', async () => {
    const { updateInvoice } = await openTab('Lightning');
    updateInvoice({ status: 'expired', expiresAt: SERVER_TIME });
    await screen.findByText('This invoice expired');

    updateInvoice(PAID_FIELDS);
    triggerPolls();

    expect(await screen.findByText('Paid to your Bitcoin balance')).toBeOnTheScreen();
  });

  it('replaces an expired invoice on request', async () => {
    const { updateInvoice } = await openTab('Lightning');
    updateInvoice({ status: 'expired', expiresAt: SERVER_TIME });

    await pressControl('New invoice');

    expect(await screen.findByText('Expires in 15:00')).toBeOnTheScreen();
  });

  it('creates its invoice when the connection returns', async () => {
    const { device } = await openTab('In-app');
    device.setOnline(false);
    await pressControl('Lightning');
    await screen.findByText(/^Reconnect to get a new code/);

    device.setOnline(true);

    expect(await screen.findByLabelText('QR code of your Lightning invoice')).toBeOnTheScreen();
  });

  it('reports a node outage', async () => {
    const { createRoute } = await openTab('In-app');
    createRoute.mockReturnValue(buildErrorResponse('bitcoin_unavailable'));

    await pressControl('Lightning');

    expect(await screen.findByText('Bitcoin payments are paused')).toBeOnTheScreen();
  });
});
