import { screen } from '@testing-library/react-native';
import { buildErrorResponse, SERVER_TIME, stubRoute } from '../../../test/api-stub.ts';
import { enterPin, findButton, pasteText, pressControl, scanCode } from '../../../test/app-driver.tsx';
import { buildDollarPreview, buildLightningPreview, INVOICE } from '../../../test/bitcoin-records.ts';
import { PIN } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';
import { stubBitcoinTransfer, stubWallet } from '../../../test/transfer-stubs.ts';

const DOLLAR_FIELDS = { currency: 'USD', amount: 1050, counterAmount: 21_000, rateUsdPerBtc: 50_000 };

async function confirmPayment() {
  await pressControl('Confirm and send');
  await enterPin(PIN);
}

it('pays a scanned invoice from dollars with no extra step', async () => {
  stubWallet({ btcSats: 0 });
  const transferRoute = stubBitcoinTransfer(DOLLAR_FIELDS);
  await scanCode(await startApp(), INVOICE);

  await confirmPayment();

  await findButton('Done');
  expect(transferRoute.mock.calls).toMatchObject([
    [{ body: { destination: INVOICE, currency: 'USD', amount: 1050, maxFeeAmount: 6, quoteId: 'quote-id' } }],
  ]);
});

it('shows the quote on Review', async () => {
  await pasteText(await startApp(), INVOICE);

  expect(await screen.findByLabelText('Maximum total: $10.56')).toBeOnTheScreen();
  expect(screen.getByText('1 BTC = $50,000.00')).toBeOnTheScreen();
  expect(screen.getByText('Rate locked · 30 s left')).toBeOnTheScreen();
});

it('switches the balance on Review', async () => {
  await pasteText(await startApp(), INVOICE);

  await pressControl('From: Dollar balance');

  expect(await screen.findByLabelText('Maximum total: 21,105 sats · $10.55')).toBeOnTheScreen();
});

it('pays with the new quote after a refresh', async () => {
  const transferRoute = stubBitcoinTransfer(DOLLAR_FIELDS);
  const previewRoute = stubRoute('POST', '/transfers/preview', () => buildDollarPreview({ amount: 1060 }));
  previewRoute.mockReturnValueOnce({ ...buildDollarPreview({}), quoteId: 'expired-id', quoteExpiresAt: SERVER_TIME });
  await pasteText(await startApp(), INVOICE);

  await pressControl(/^Refresh/);
  await confirmPayment();

  await findButton('Done');
  expect(transferRoute.mock.calls).toMatchObject([[{ body: { amount: 1060, quoteId: 'quote-id' } }]]);
});

it('asks for a refresh when the quote expires during PIN entry', async () => {
  stubRoute('POST', '/transfers', () => buildErrorResponse('quote_expired'));
  await pasteText(await startApp(), INVOICE);

  await confirmPayment();

  expect(await findButton(/^Refresh/)).toBeEnabled();
});

it('offers the bitcoin balance when dollars cannot be converted', async () => {
  stubRoute('POST', '/transfers/preview', ({ body }) =>
    body.currency === 'USD' ? buildErrorResponse('rate_unavailable') : buildLightningPreview(body),
  );
  await pasteText(await startApp(), INVOICE);

  await pressControl('Pay with bitcoin');

  expect(await findButton('From: Bitcoin balance')).toBeOnTheScreen();
});

it('explains a late failure that returned sats', async () => {
  const returnFields = { returnedSats: 21_105, unconvertedReason: 'returned_as_bitcoin' };
  stubBitcoinTransfer({ ...DOLLAR_FIELDS, ...returnFields, status: 'failed', failureReason: 'lightning_no_route' });
  await pasteText(await startApp(), INVOICE);

  await confirmPayment();

  expect(await screen.findByLabelText('Returned: 21,105 sats')).toBeOnTheScreen();
  expect(screen.getByText(/more than 5 minutes/)).toBeOnTheScreen();
});
