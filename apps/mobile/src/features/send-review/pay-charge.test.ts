import { screen } from '@testing-library/react-native';
import { buildErrorResponse, stubRoute } from '../../../test/api-stub.ts';
import { enterPin, findButton, pressControl, scanCode } from '../../../test/app-driver.tsx';
import { buildLightningPreview, INVOICE, QUOTE_FIELDS } from '../../../test/bitcoin-records.ts';
import { CHARGE_LINK } from '../../../test/business-stubs.ts';
import { buildWallet, PIN, RECIPIENT } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';
import { stubBitcoinTransfer } from '../../../test/transfer-stubs.ts';

const DOLLAR_OPTION = { currency: 'USD', amount: 1050 };
const BITCOIN_OPTION = { currency: 'BTC', amount: 21_000 };
const CHARGE = { businessName: 'La Ceiba', usdCents: 1050, note: '', expiresAt: '2024-06-10T15:46:00Z' };

it('reviews a dollar charge without asking for an amount', async () => {
  stubRoute('POST', '/transfers/preview', () => ({
    rail: 'internal',
    amount: 1050,
    feeAmount: 0,
    recipient: RECIPIENT,
    charge: { ...CHARGE, paymentOptions: [DOLLAR_OPTION] },
  }));

  await scanCode(await startApp(), CHARGE_LINK);

  await screen.findByText('To La Ceiba');
  expect(screen.getByLabelText('Total: $10.50')).toBeOnTheScreen();
});

it('pays a dollar charge from bitcoin with the quote that Review showed', async () => {
  stubRoute('GET', '/wallet', () => buildWallet({ usdCents: 0 }));
  stubRoute('POST', '/transfers/preview', ({ body }) => ({
    ...(body.currency === 'USD' ? { amount: 1050 } : { amount: 21_000, ...QUOTE_FIELDS }),
    rail: 'internal',
    feeAmount: 0,
    recipient: RECIPIENT,
    charge: { ...CHARGE, paymentOptions: [DOLLAR_OPTION, BITCOIN_OPTION] },
  }));
  const createTransfer = stubBitcoinTransfer();
  await scanCode(await startApp(), CHARGE_LINK);
  await screen.findByText('1 BTC = $50,000.00');

  await pressControl('Confirm and send');
  await enterPin(PIN);

  await findButton('Done');
  expect(createTransfer.mock.lastCall[0].body).toMatchObject({ ...BITCOIN_OPTION, quoteId: 'quote-id' });
});

it('offers the dollar balance when bitcoin cannot be converted for a charge', async () => {
  const charge = { ...CHARGE, paymentOptions: [DOLLAR_OPTION, BITCOIN_OPTION] };
  stubRoute('POST', '/transfers/preview', ({ body }) =>
    body.currency === 'USD'
      ? { rail: 'internal', amount: 1050, feeAmount: 0, recipient: RECIPIENT, charge }
      : buildErrorResponse('conversion_limit_exceeded'),
  );
  await scanCode(await startApp(), CHARGE_LINK);
  await pressControl(/^Bitcoin, /);

  await pressControl('Pay with dollars');

  expect(await screen.findByLabelText('Total: $10.50')).toBeOnTheScreen();
});

it.each([
  [1050, DOLLAR_OPTION],
  [1049, BITCOIN_OPTION],
])('with usdCents=%i, pays a Lightning charge with %j', async (usdCents, expectedOption) => {
  stubRoute('GET', '/wallet', () => buildWallet({ usdCents }));
  stubRoute('POST', '/transfers/preview', ({ body }) => ({
    ...buildLightningPreview(body.currency === 'USD' ? DOLLAR_OPTION : BITCOIN_OPTION),
    feeAmount: 0,
    charge: { ...CHARGE, paymentOptions: [DOLLAR_OPTION, BITCOIN_OPTION] },
  }));
  const createTransfer = stubBitcoinTransfer();
  await scanCode(await startApp(), INVOICE);

  await pressControl('Confirm and send');
  await enterPin(PIN);

  await findButton('Done');
  expect(createTransfer.mock.lastCall[0].body).toMatchObject(expectedOption);
});
