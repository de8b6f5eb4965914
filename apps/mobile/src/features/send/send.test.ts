import { screen } from '@testing-library/react-native';
import { buildPaymentLink } from '@wallet/domain';
import { buildErrorResponse, SERVER_TIME, stubRoute } from '../../../test/api-stub.ts';
import {
  confirmTransfer,
  enterPin,
  enterTransfer,
  fillField,
  findBalance,
  findButton,
  openLink,
  pasteText,
  pressControl,
  pressKeys,
  scanCode,
} from '../../../test/app-driver.tsx';
import { createFakeRateSource } from '../../../test/fake-rate-source.ts';
import { triggerPolls } from '../../../test/polls.ts';
import { buildPage, buildTransaction, PIN, RECIPIENT } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';
import { stubWallet } from '../../../test/transfer-stubs.ts';

function stubTransfer() {
  stubRoute('GET', '/transactions/:id', ({ params }) => buildTransaction(params));
  return stubRoute('POST', '/transfers', ({ body }) => buildTransaction({ id: body.id }));
}

describe('choosing a recipient', () => {
  it.each([{ enterText: scanCode }, { enterText: pasteText }, { enterText: openLink }])(
    'looks up a payment link from $enterText.name',
    async ({ enterText }) => {
      const lookupRoute = stubRoute('POST', '/recipients/lookup', () => RECIPIENT);

      await enterText(await startApp(), buildPaymentLink('carlos'));

      await findButton('Send all');
      expect(lookupRoute.mock.calls).toMatchObject([[{ body: { destination: 'bitcoindollarwallet://pay/carlos' } }]]);
    },
  );

  it('opens the amount for a recent recipient', async () => {
    stubRoute('GET', '/recipients/recent', () => buildPage([RECIPIENT]));
    await startApp();
    await pressControl('Send');

    await pressControl('Carlos R., @carlos');

    expect(await findButton('Send all')).toBeOnTheScreen();
  });

  it('preselects the bitcoin balance of a wallet that has no dollars', async () => {
    stubWallet({ usdCents: 0 });
    await startApp();
    await findBalance('BTC', '50,000 sats');

    await pressControl('Send');

    expect(await screen.findByLabelText('Bitcoin · 50,000 sats')).toBeChecked();
  });

  it('offers Paste again after rejected text is cleared', async () => {
    await pasteText(await startApp(), '7012-345');
    await screen.findByRole('alert');

    await pressControl('Clear search');

    expect(await findButton('Paste')).toBeOnTheScreen();
  });

  it('reports an empty clipboard', async () => {
    await pasteText(await startApp(), ' ');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^There’s nothing to paste/);
  });

  it('names the cause of an invalid phone number', async () => {
    await pasteText(await startApp(), '7012-345');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^That phone number isn’t valid/);
  });
});

describe('the amount', () => {
  it('offers the balance’s own unit when the rate goes stale', async () => {
    const rateSource = createFakeRateSource();
    await startApp({ rateSource });
    await enterTransfer('@carlos', '');
    await pressControl('0 sats, switch unit');
    await pressKeys('8000');

    rateSource.getLatestRate.mockResolvedValue({ usdPerBtc: 50_000, fetchedAt: SERVER_TIME, isStale: true });
    triggerPolls();

    expect(await findButton('No price now. Use dollars')).toBeOnTheScreen();
  });

  it('converts sats that are typed for the dollar balance', async () => {
    await startApp();
    await enterTransfer('@carlos', '');
    await pressControl('0 sats, switch unit');

    await pressKeys('8000');
    await pressControl('Review');

    expect(await screen.findByLabelText('Total: $4.00')).toBeOnTheScreen();
  });
});

describe('Review', () => {
  it('warns about a first payment beside the verified name', async () => {
    const recipient = { username: 'carlos_', displayName: 'Camilo Z.', isFirstPayment: true };
    stubRoute('POST', '/transfers/preview', () => ({ rail: 'internal', amount: 400, feeAmount: 0, recipient }));
    await startApp();
    await enterTransfer('@carlos_', '4');

    await pressControl('Review');

    expect(await screen.findByText('To Camilo Z.')).toBeOnTheScreen();
    expect(screen.getByText(/^This is your first payment/)).toBeOnTheScreen();
  });

  it('cannot be confirmed with a 141-character note', async () => {
    await startApp();
    await enterTransfer('@carlos', '4');
    await pressControl('Review');

    await fillField('Add a note', 'a'.repeat(141));

    expect(await findButton('Confirm and send')).toBeDisabled();
  });

  it('shows the server’s message for a rejected payment', async () => {
    stubRoute('POST', '/transfers', () => buildErrorResponse('insufficient_balance'));
    await startApp();
    await confirmTransfer('@carlos', '4');

    await enterPin(PIN);

    expect(await screen.findByText('Not sent. Insufficient balance')).toBeOnTheScreen();
  });
});

describe('with biometrics on', () => {
  async function startWithBiometrics() {
    const app = await startApp({ biometricType: 'faceId', session: { biometricType: 'faceId' } });
    await app.services.biometrics.saveToken('biometric-token');
    return app;
  }

  it('authorizes with the token', async () => {
    const transferRoute = stubTransfer();
    await startWithBiometrics();

    await confirmTransfer('@carlos', '4');

    await screen.findByText('Sent to Carlos R.');
    expect(transferRoute.mock.calls).toMatchObject([
      [{ body: { authorization: { biometricToken: 'biometric-token' } } }],
    ]);
  });

  it('asks for the PIN when the check is canceled', async () => {
    const { services } = await startWithBiometrics();
    services.biometrics.readToken.mockResolvedValue(null);

    await confirmTransfer('@carlos', '4');

    expect(await screen.findByText('To send $4.00 to Carlos R.')).toBeOnTheScreen();
  });
});
