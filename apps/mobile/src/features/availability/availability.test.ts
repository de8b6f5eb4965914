import { screen } from '@testing-library/react-native';
import { stubRoute } from '../../../test/api-stub.ts';
import {
  findBalance,
  findButton,
  pasteText,
  pressControl,
  pressControls,
  scanCode,
} from '../../../test/app-driver.tsx';
import { ADDRESS, buildOnchainPreview, INVOICE, INVOICE_WITHOUT_AMOUNT } from '../../../test/bitcoin-records.ts';
import {
  buildCashierStatus,
  BUSINESS,
  openBusinessTab,
  startCashierApp,
  TERMINAL,
} from '../../../test/business-stubs.ts';
import { triggerPolls } from '../../../test/polls.ts';
import { buildWallet } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';
import { stubWallet } from '../../../test/transfer-stubs.ts';

const REASON = { en: 'Back at 3 PM.', es: 'Volvemos a las 3 p. m.' };

function buildPauses(features) {
  return features.map((feature) => ({ feature, reason: REASON }));
}

function stubPauses(...features) {
  stubWallet({ pauses: buildPauses(features) });
}

function stubFreeze(frozenWalletId) {
  stubRoute('GET', '/wallet', ({ query }) => buildWallet({ isFrozen: query.walletId === frozenWalletId }));
}

describe('a frozen personal wallet', () => {
  beforeEach(() => stubFreeze(undefined));

  it('leads from Home to the support contacts', async () => {
    await startApp();

    await pressControls(/^Your wallet is frozen\. Your money is safe/, 'Contact support');

    expect(await findButton('Email us, support@example.com')).toBeOnTheScreen();
  });

  it.each(['Send', 'Convert', 'Deposit', 'Withdraw'])('replaces %s with the explanation', async (action) => {
    await startApp();

    await pressControl(action);

    expect(await screen.findByText('Your wallet is frozen')).toBeOnTheScreen();
  });

  it('replaces the Review of a scanned invoice with the explanation', async () => {
    await scanCode(await startApp(), INVOICE);

    expect(await screen.findByText('Your wallet is frozen')).toBeOnTheScreen();
  });

  it('still shows its code in Receive', async () => {
    await startApp();

    await pressControl('Receive');

    expect(await screen.findByLabelText(/^QR code/)).toBeOnTheScreen();
  });

  it('closes the explanation when the freeze ends', async () => {
    await startApp();
    await pressControl(/^Your wallet is frozen/);
    stubWallet({ isFrozen: false });

    triggerPolls();

    expect(await findBalance('USD', '$120.00')).toBeOnTheScreen();
  });

  it('leaves the business wallet usable', async () => {
    await openBusinessTab();
    await findBalance('USD', '$120.00');

    await pressControl('Pay taxes');

    expect(screen.getByLabelText('Form number')).toBeOnTheScreen();
  });
});

describe('a frozen business wallet', () => {
  beforeEach(() => stubFreeze(BUSINESS.walletId));

  it.each([
    { name: 'the dashboard', path: [/^Your business wallet is frozen/] },
    { name: 'Pay taxes', path: ['Pay taxes'] },
    { name: 'a refund', path: [/^Today’s sales/, /^Carlos R\./, 'Refund'] },
  ])('is explained from $name', async ({ path }) => {
    await openBusinessTab();

    await pressControls(...path);

    expect(await screen.findByText('Business wallet frozen')).toBeOnTheScreen();
  });

  it('still charges', async () => {
    await openBusinessTab();

    await pressControls('Charge', '7', 'Charge $7.00');

    expect(await screen.findByLabelText('QR code of this charge')).toBeOnTheScreen();
  });
});

describe('a pause', () => {
  it.each([
    { feature: 'bank', path: ['Bank transfers are paused.'] },
    { feature: 'conversion', path: ['Convert'] },
    { feature: 'tax', path: ['Business', 'Pay taxes'] },
    { feature: 'lightning', path: ['Receive', 'Lightning'] },
  ])('of $feature shows its reason after $path', async ({ feature, path }) => {
    stubPauses(feature);
    await startApp();
    await findBalance('USD', '$120.00');

    await pressControls(...path);

    expect(await screen.findByText(REASON.en)).toBeOnTheScreen();
  });

  it.each([
    { feature: 'internal', destination: '@carlos' },
    { feature: 'lightning', destination: INVOICE_WITHOUT_AMOUNT },
    { feature: 'onchain', destination: ADDRESS },
  ])('of $feature replaces the amount of a payment', async ({ feature, destination }) => {
    stubPauses(feature);

    await pasteText(await startApp(), destination);

    await screen.findByText(REASON.en);
    expect(screen.queryByLabelText('Review')).toBeNull();
  });

  it('shows its reason in the app’s language', async () => {
    stubPauses('conversion');
    await startApp({ languageTags: ['es-SV'] });

    await pressControl('Convertir');

    expect(await screen.findByText(REASON.es)).toBeOnTheScreen();
  });

  it('lists only the alternatives that are not paused', async () => {
    stubPauses('lightning', 'onchain');

    await pasteText(await startApp(), ADDRESS);

    await screen.findByText('In-app payments');
    expect(screen.queryByText('Lightning')).toBeNull();
  });

  it('keeps a typed amount until it ends', async () => {
    await startApp();
    await findBalance('USD', '$120.00');
    await pressControls('Convert', '7');
    stubPauses('conversion');
    triggerPolls();
    await screen.findByText(REASON.en);

    stubPauses();
    triggerPolls();

    expect(await screen.findByText('$7.00')).toBeOnTheScreen();
  });

  it('of bank transfers leaves cash as the only method', async () => {
    stubPauses('bank');
    await startApp();

    await pressControl('Withdraw');

    await screen.findByText('Bank transfers are paused. Back at 3 PM.');
    expect(screen.queryByText('Banco del Volcán')).toBeNull();
    expect(await findButton(/^At an ATM/)).toBeEnabled();
  });

  it('of ATMs disables an ATM’s actions', async () => {
    stubPauses('atm');
    await startApp();

    await pressControls('ATMs', /^Plaza Central/);

    await screen.findByText('ATM service is paused. Back at 3 PM.');
    expect(await findButton('Withdraw here')).toBeDisabled();
  });

  it('of Lightning offers the address of a unified code', async () => {
    stubPauses('lightning');
    const previewRoute = stubRoute('POST', '/transfers/preview', ({ body }) => buildOnchainPreview(body));
    await pasteText(await startApp(), `bitcoin:${ADDRESS}?lightning=${INVOICE_WITHOUT_AMOUNT}`);

    await pressControls('Pay on-chain instead', '9', 'Review');

    await findButton('Confirm and send');
    expect(previewRoute.mock.lastCall[0].body.destination).toBe(ADDRESS);
  });

  it('of conversions pays an invoice from the bitcoin balance', async () => {
    stubPauses('conversion');
    const app = await startApp();
    await screen.findByText('Conversions are paused.');

    await pasteText(app, INVOICE);

    expect(await screen.findByLabelText('From: Bitcoin balance')).toBeOnTheScreen();
  });
});

describe('for a cashier', () => {
  async function enterLightningCharge(feature, settlementCurrency) {
    const currentTerminal = { ...TERMINAL, settlementCurrency };
    stubRoute('GET', '/cashier/status', () => buildCashierStatus({ currentTerminal, pauses: buildPauses([feature]) }));
    await startCashierApp();
    await pressControls(/^Lightning/, '7');
  }

  it.each([
    ['lightning', 'Lightning payments are paused. Back at 3 PM. You can still charge in dollars.'],
    ['conversion', 'Conversions are paused. Back at 3 PM. You can still charge in dollars.'],
  ])('a pause of %s stops a Lightning charge that is kept as dollars', async (feature, expectedMessage) => {
    await enterLightningCharge(feature, 'USD');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await findButton('Charge $7.00')).toBeDisabled();
  });

  it('a pause of conversions allows a Lightning charge that is kept as bitcoin', async () => {
    await enterLightningCharge('conversion', 'BTC');

    expect(await findButton('Charge $7.00')).toBeEnabled();
  });
});
