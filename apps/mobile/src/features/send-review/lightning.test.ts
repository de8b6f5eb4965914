import { screen } from '@testing-library/react-native';
import { buildErrorResponse, SERVER_TIME, stubRoute } from '../../../test/api-stub.ts';
import { enterPin, findButton, pasteText, pressControl, pressKeys } from '../../../test/app-driver.tsx';
import {
  buildBitcoinTransaction,
  buildLightningPreview,
  INVOICE,
  INVOICE_WITHOUT_AMOUNT,
} from '../../../test/bitcoin-records.ts';
import { PIN } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';
import { stubBitcoinTransfer, stubWallet } from '../../../test/transfer-stubs.ts';

beforeEach(() => stubWallet({ usdCents: 0 }));

async function payInvoice() {
  const app = await startApp();
  await pasteText(app, INVOICE);
  await pressControl('Confirm and send');
  await enterPin(PIN);
  await screen.findByText('Done');
  return app;
}

it('pays a scanned invoice with two taps and the PIN', async () => {
  stubBitcoinTransfer();
  const { device, services } = await startApp();
  await services.camera.requestPermission();

  await pressControl('Scan');
  await screen.findByText('Point the camera at a QR code');
  device.scanCode(INVOICE);
  await pressControl('Confirm and send');
  await enterPin(PIN);

  expect(await screen.findByLabelText('Status: Completed')).toBeOnTheScreen();
});

it('asks for the amount of an invoice that has none', async () => {
  await pasteText(await startApp(), INVOICE_WITHOUT_AMOUNT);

  await pressKeys('900');
  await pressControl('Review');

  expect(await screen.findByLabelText('Maximum total: 1,005 sats · $0.50')).toBeOnTheScreen();
});

it('limits the fee to the maximum that Review showed', async () => {
  const transferRoute = stubBitcoinTransfer();

  await payInvoice();

  expect(transferRoute.mock.calls).toMatchObject([
    [{ body: { destination: INVOICE, currency: 'BTC', maxFeeAmount: 105 } }],
  ]);
});

describe('Review', () => {
  it('cannot be confirmed when the balance does not cover the maximum fee', async () => {
    stubWallet({ usdCents: 0, btcSats: 21_104 });

    await pasteText(await startApp(), INVOICE);

    expect(await screen.findByText('Insufficient balance. You have 21,104 sats.')).toBeOnTheScreen();
    expect(await findButton('Confirm and send')).toBeDisabled();
  });

  it('cannot be confirmed once the invoice has expired', async () => {
    stubRoute('POST', '/transfers/preview', ({ body }) => ({ ...buildLightningPreview(body), expiresAt: SERVER_TIME }));

    await pasteText(await startApp(), INVOICE);

    expect(await screen.findByText(/invoice has expired/)).toBeOnTheScreen();
    expect(await findButton('Confirm and send')).toBeDisabled();
  });

  it('offers no payment for an invoice that is already paid', async () => {
    stubRoute('POST', '/transfers/preview', () => buildErrorResponse('invoice_already_paid'));

    await pasteText(await startApp(), INVOICE);

    expect(await screen.findByText('This invoice is already paid.')).toBeOnTheScreen();
    expect(screen.queryByText('Confirm and send')).toBeNull();
  });

  it('can be retried after a node outage', async () => {
    const previewRoute = stubRoute('POST', '/transfers/preview', ({ body }) => buildLightningPreview(body));
    previewRoute.mockReturnValueOnce(buildErrorResponse('bitcoin_unavailable'));
    await pasteText(await startApp(), INVOICE);
    await screen.findByText('Bitcoin payments are paused');

    await pressControl('Try again');

    expect(await screen.findByLabelText('Maximum fee: 105 sats · $0.05')).toBeOnTheScreen();
  });
});

describe('the receipt', () => {
  it('copies the whole preimage', async () => {
    const preimage = 'ab'.repeat(32);
    stubBitcoinTransfer({ preimage });
    const { services } = await payInvoice();

    await pressControl(/^Proof of payment/);

    expect(await services.clipboard.readText()).toBe(preimage);
  });

  it('names the cause of a failure', async () => {
    stubBitcoinTransfer({ status: 'failed', failureReason: 'lightning_no_route' });

    await payInvoice();

    expect(screen.getByText(/^We couldn’t find a Lightning route/)).toBeOnTheScreen();
  });

  it('says that the money of a failed payment was returned', async () => {
    stubBitcoinTransfer({ status: 'failed', failureReason: 'lightning_no_route' });

    await payInvoice();

    expect(screen.getByText('The money is back in your balance.')).toBeOnTheScreen();
  });

  it('reopens Review for a retry after a routing failure', async () => {
    stubBitcoinTransfer({ status: 'failed', failureReason: 'lightning_no_route' });
    await payInvoice();

    await pressControl('Try again');

    expect(await findButton('Confirm and send')).toBeEnabled();
  });

  it('changes to completed when a slow payment settles', async () => {
    stubBitcoinTransfer({ status: 'pending' });
    await payInvoice();
    await screen.findByText(/You can leave this screen/);

    stubRoute('GET', '/transactions/:id', ({ params }) => buildBitcoinTransaction(params));

    expect(await screen.findByLabelText('Status: Completed')).toBeOnTheScreen();
  });
});
