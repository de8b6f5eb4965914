import { screen } from '@testing-library/react-native';
import { advanceServerTime, buildErrorResponse, stubRoute } from '../test/api-stub.ts';
import { enterPin, fillField, pasteText, pressControl, pressControls, pressKeys } from '../test/app-driver.tsx';
import { buildInvoice, INVOICE, INVOICE_WITHOUT_AMOUNT } from '../test/bitcoin-records.ts';
import { buildCashierStatus, buildCharge, buildSale, CHARGE_ID, startCashierApp } from '../test/business-stubs.ts';
import { CASH_CODE } from '../test/dollar-transfer-stubs.ts';
import { LNURL, stubWithdrawService } from '../test/lnurl-stubs.ts';
import { completePoll } from '../test/polls.ts';
import { recordRenders } from '../test/record-renders.ts';
import { buildPage, buildTransaction, PIN } from '../test/records.ts';
import { startApp } from '../test/start-app.ts';

// A keypad press also renders the layout views that contain the amount, and a tick those that contain the time.
const MAX_KEY_PRESS_ELEMENT_COUNT = 16;
const MAX_TICK_ELEMENT_COUNT = 8;

let statusRoute;

beforeEach(() => {
  const invoice = buildInvoice({ rail: 'lightning' });
  const quote = { id: 'quote-id', direction: 'usdToBtc', inputAmount: 500, outputAmount: 10_000, rate: 50_000 };
  // Users and cashiers both poll this route.
  statusRoute = stubRoute('GET', '/cashier/status', () => buildCashierStatus());
  stubRoute('POST', '/invoices', ({ body }) => (body.usdCents ? buildCharge() : invoice));
  stubRoute('GET', `/invoices/${invoice.id}`, () => invoice);
  stubRoute('POST', '/quotes', () => ({ ...quote, expiresAt: '2024-06-10T15:41:30Z' }));
  stubRoute('GET', '/cashcodes', () => buildPage([CASH_CODE]));
  stubRoute('GET', '/cashcodes/:id', () => CASH_CODE);
  stubRoute('GET', '/transactions', () => buildPage([buildTransaction({ id: 'transaction-id', status: 'pending' })]));
  stubRoute('GET', '/transactions/:id', ({ params }) => buildTransaction({ ...params, status: 'pending' }));
  stubRoute('GET', `/sales/${CHARGE_ID}`, () => buildSale({ refundableCents: 2000 }));
  stubWithdrawService();
});

/** Opens a screen by pasting `pastedText` into Send and pressing `path`, and waits until its data has loaded. */
async function openScreen({ isCashier = false, pastedText, path = [], text }) {
  const app = await (isCashier ? startCashierApp() : startApp());
  if (pastedText) {
    await pasteText(app, pastedText);
  }
  await pressControls(...path);
  if (text) {
    await screen.findByText(text);
  }
  await completePoll(statusRoute);
  return app;
}

describe('a keypad press', () => {
  const DOLLARS = { texts: ['$12.00', '24,000 sats'], controls: ['24,000 sats, switch unit', 'Review'] };

  it.each([
    { name: 'Send', pastedText: '@carlos', ...DOLLARS },
    { name: 'a bitcoin payment', pastedText: INVOICE_WITHOUT_AMOUNT, ...DOLLARS },
    { name: 'Convert', path: ['Convert'], ...DOLLARS },
    { name: 'an owner’s transfer', path: ['Business', 'More', 'Move between my wallets'], ...DOLLARS },
    { name: 'a bank withdrawal', path: ['Withdraw', /^Banco del Volcán/], texts: ['$12.00'], controls: ['Review'] },
    {
      name: 'a cash withdrawal',
      path: ['ATMs', /^Plaza Central/, 'Withdraw here'],
      texts: ['$12.00'],
      controls: ['Review'],
    },
    {
      name: 'an invoice’s amount',
      path: ['Receive', 'Lightning', 'Add an amount'],
      texts: ['12 sats'],
      controls: ['< $0.01, switch unit', 'Create invoice'],
    },
    {
      name: 'a redemption',
      pastedText: LNURL,
      path: ['Change amount'],
      texts: ['12 sats'],
      controls: ['< $0.01, switch unit', 'Continue'],
    },
    {
      name: 'a refund',
      path: ['Business', /^Today’s sales/, /^Carlos R\./, 'Refund'],
      texts: ['$12.00'],
      controls: ['Review'],
    },
    { name: 'Charge', isCashier: true, texts: ['$12.00', 'Charge $12.00'], controls: ['Charge $12.00'] },
  ])('on $name renders only what depends on the amount', async ({ texts, controls, path = [], ...options }) => {
    await openScreen({ ...options, path: [...path, '1'] });

    const renders = await recordRenders(() => pressKeys('2'));

    expect(renders).toMatchObject({ texts, controls });
    expect(renders.elementCount).toBeLessThanOrEqual(MAX_KEY_PRESS_ELEMENT_COUNT);
  });

  it('on a PIN screen renders only one dot and its containers', async () => {
    await startApp({ isLocked: true });
    await pressKeys('1');

    expect(await recordRenders(() => pressKeys('2'))).toEqual({ elementCount: 3, texts: [], controls: [] });
  });
});

describe('a countdown tick', () => {
  async function expectOnlyTimeRenders({ device }, expectedText) {
    const renders = await recordRenders(() => {
      device.advanceClock(1);
      advanceServerTime(1);
      return screen.findByText(expectedText);
    });

    expect(renders).toMatchObject({ texts: [expectedText], controls: [] });
    expect(renders.elementCount).toBeLessThanOrEqual(MAX_TICK_ELEMENT_COUNT);
  }

  it.each([
    { name: 'a quote', path: ['Convert', '5', 'Review'], text: '30 s left', nextText: '29 s left' },
    { name: 'Review', pastedText: INVOICE, text: 'Rate locked · 30 s left', nextText: 'Rate locked · 29 s left' },
    { name: 'an invoice', path: ['Receive', 'Lightning'], text: 'Expires in 15:00', nextText: 'Expires in 14:59' },
    {
      name: 'a charge',
      isCashier: true,
      path: ['7', 'Charge $7.00'],
      text: 'Expires in 5:00',
      nextText: 'Expires in 4:59',
    },
    { name: 'a cash code', path: [/^Withdraw \$60/], text: 'Expires in 30:00', nextText: 'Expires in 29:59' },
  ])('of $name renders only the time', async ({ nextText, ...options }) => {
    const app = await openScreen(options);

    await expectOnlyTimeRenders(app, nextText);
  });

  it('of a lockout renders only the time', async () => {
    stubRoute('POST', '/auth/app-unlock', () =>
      buildErrorResponse('account_locked', { lockedUntil: '2024-06-10T15:56:00Z' }),
    );
    const app = await startApp({ isLocked: true });
    await enterPin(PIN);
    await screen.findByText('15:00');

    await expectOnlyTimeRenders(app, '14:59');
  });

  it('of a sign-in code renders only the time', async () => {
    stubRoute('POST', '/auth/code', () => ({}));
    const app = await startApp({ session: null });
    await pressControl('Continue with phone number');
    await fillField('Phone number', '70123456');
    await pressControl('Send code');
    await screen.findByText('You can ask for a new code in 0:30');

    await expectOnlyTimeRenders(app, 'You can ask for a new code in 0:29');
  });
});

it.each([
  { name: 'Home', text: 'Carlos R.' },
  { name: 'History', path: ['History'], text: 'Carlos R.' },
  { name: 'a pending payment', path: [/^Carlos R\./], text: 'Get help' },
  { name: 'the business dashboard', path: ['Business'], text: 'Counter' },
  { name: 'an invoice', path: ['Receive', 'Lightning'], text: 'Expires in 15:00' },
  { name: 'a cash code', path: [/^Withdraw \$60/], text: 'Ready to use' },
  { name: 'the cashier’s keypad', isCashier: true, text: 'Charge' },
  { name: 'a charge', isCashier: true, path: ['7', 'Charge $7.00'], text: 'Expires in 5:00' },
])('an unchanged poll on $name renders nothing', async (options) => {
  await openScreen(options);

  expect(await recordRenders(() => completePoll(statusRoute))).toEqual({ elementCount: 0, texts: [], controls: [] });
});
