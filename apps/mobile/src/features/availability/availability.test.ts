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
import { CASH_CODE } from '../../../test/dollar-transfer-stubs.ts';
import { completePoll, triggerPolls } from '../../../test/polls.ts';
import { buildPage, buildTransaction, buildWallet } from '../../../test/records.ts';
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

  it('is named beside its withdrawal code', async () => {
    stubRoute('GET', '/cashcodes', () => buildPage([CASH_CODE]));
    stubRoute('GET', '/cashcodes/:id', () => CASH_CODE);
    stubRoute('GET', '/transactions/:id', ({ params }) => buildTransaction(params));
    await startApp();

    await pressControl(/^Withdraw \$60/);

    await screen.findByText('482 917');
    expect(await screen.findByText(/^Your wallet is frozen/)).toBeOnTheScreen();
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

  it('does not refetch the history', async () => {
    const listRoute = stubRoute('GET', '/transactions', () => buildPage([]));
    await startApp();
    await findBalance('USD', '$120.00');
    const walletRoute = stubRoute('GET', '/wallet', () => buildWallet({ pauses: buildPauses(['bank']) }));

    await completePoll(walletRoute);

    await screen.findByText('Bank transfers are paused.');
    expect(listRoute).toHaveBeenCalledTimes(1);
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

  it('of Lightning limits the wallet’s code to this app', async () => {
    stubPauses('lightning');
    await startApp();

    await pressControl('Receive');

    expect(await screen.findByText('From this app only, for now')).toBeOnTheScreen();
  });

  it('of Lightning offers the address of a unified code', async () => {
    stubPauses('lightning');
    const previewRoute = stubRoute('POST', '/transfers/preview', ({ body }) => buildOnchainPreview(body));
    await pasteText(await startApp(), `bitcoin:${ADDRESS}?lightning=${INVOICE_WITHOUT_AMOUNT}`);

    await pressControls('Pay on-chain instead', '9', 'Review');

    await findButton('Confirm and send');
    expect(previewRoute.mock.lastCall[0].body.destination).toBe(ADDRESS);
  });

  it('of conversions offers the bitcoin balance when dollars are selected', async () => {
    stubWallet({ btcSats: 0, pauses: buildPauses(['conversion']) });
    const app = await startApp();
    await screen.findByText('Conversions are paused.');
    await pasteText(app, ADDRESS);

    await pressControl('Pay with bitcoin');

    expect(await findButton(/^Bitcoin, 0 sats available/)).toBeOnTheScreen();
  });

  it('of conversions pays an invoice from the bitcoin balance', async () => {
    stubPauses('conversion');
    const app = await startApp();
    await screen.findByText('Conversions are paused.');

    await pasteText(app, INVOICE);

    expect(await screen.findByLabelText('From: Bitcoin balance')).toBeOnTheScreen();
  });
});

describe('a cashier', () => {
  async function selectLightning(pausedFeature, settlementCurrency) {
    const currentTerminal = { ...TERMINAL, settlementCurrency };
    const pauses = buildPauses([pausedFeature]);
    stubRoute('GET', '/cashier/status', () => buildCashierStatus({ currentTerminal, pauses }));
    await startCashierApp();
    await pressControl(/^Lightning/);
  }

  it.each(['lightning', 'conversion'])(
    'sees the pause of %s if Lightning sales are kept as dollars',
    async (feature) => {
      await selectLightning(feature, 'USD');

      expect(screen.getByText(REASON.en)).toBeOnTheScreen();
    },
  );

  it('can charge in dollars while Lightning is paused', async () => {
    await selectLightning('lightning', 'USD');

    await pressControls('Charge in dollars', '7');

    expect(await findButton('Charge $7.00')).toBeEnabled();
  });

  it('can charge while conversions are paused if Lightning sales are kept as bitcoin', async () => {
    await selectLightning('conversion', 'BTC');

    await pressControl('7');

    expect(await findButton('Charge $7.00')).toBeEnabled();
  });
});
