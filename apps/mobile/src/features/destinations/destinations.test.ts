import { screen } from '@testing-library/react-native';
import { buildErrorResponse, dropConnection, stubRoute } from '../../../test/api-stub.ts';
import { enterPin, findButton, openLink, pasteText, pressControl, scanCode } from '../../../test/app-driver.tsx';
import { ADDRESS, INVOICE } from '../../../test/bitcoin-records.ts';
import { PIN } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';
import { stubBitcoinTransfer, stubWallet } from '../../../test/transfer-stubs.ts';

const UNIFIED_URI = `bitcoin:${ADDRESS}?amount=0.00021&lightning=${INVOICE}`;

beforeEach(() => stubWallet({ usdCents: 0 }));

it.each([{ enterText: scanCode }, { enterText: pasteText }, { enterText: openLink }])(
  'preselects Lightning for a unified code from $enterText.name',
  async ({ enterText }) => {
    await enterText(await startApp(), UNIFIED_URI);

    expect(await screen.findByText('To Lightning invoice')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lightning')).toBeChecked();
  },
);

it('pays the address of a unified code when the user chooses on-chain', async () => {
  const transferRoute = stubBitcoinTransfer({ rail: 'onchain' });
  await pasteText(await startApp(), UNIFIED_URI);

  await pressControl('On-chain');
  await screen.findByText('Network fee');
  await pressControl('Confirm and send');
  await enterPin(PIN);

  await screen.findByText('Done');
  expect(transferRoute.mock.calls).toMatchObject([
    [{ body: { destination: `bitcoin:${ADDRESS}?amount=0.00021000`, amount: 21_000, feeAmount: 800 } }],
  ]);
});

it('opens an in-app recipient when the bitcoin status request fails', async () => {
  stubRoute('GET', '/bitcoin/status', dropConnection);

  await pasteText(await startApp(), '@carlos');

  expect(await findButton('Send all')).toBeOnTheScreen();
});

it.each(['invoice_already_paid', 'invoice_payment_pending'])('offers no on-chain choice after %s', async (code) => {
  stubRoute('POST', '/transfers/preview', () => buildErrorResponse(code));

  await pasteText(await startApp(), UNIFIED_URI);

  await screen.findByText('Nothing to pay');
  expect(screen.queryByLabelText('On-chain')).toBeNull();
});

it('opens a lightning: link after the unlock', async () => {
  stubRoute('GET', '/auth/session', () => ({ nextStep: 'unlock' }));
  const { device } = await startApp({ session: { nextStep: 'unlock' } });
  stubRoute('POST', '/auth/unlock', () => ({}));
  await screen.findByText('Enter your PIN');

  device.openLink(`lightning:${INVOICE}`);
  await enterPin(PIN);

  expect(await screen.findByText('21,000 sats')).toBeOnTheScreen();
});

it.each([
  { text: 'https://other.example/ana', message: /^That isn’t a username/ },
  { text: 'bc1qmqxfh7gs79z88rhesdeyhszt667n7979a7p7s6', message: /different bitcoin network/ },
  { text: 'lno1qqqqqqqqqqqqqqqqqqqqqqqq', message: /not supported\. Ask the recipient for a Lightning invoice/ },
  { text: '₿ana@example.com', message: /not supported\. Ask the recipient for a Lightning invoice/ },
])('rejects $text without a recipient lookup', async ({ text, message }) => {
  const lookupRoute = stubRoute('POST', '/recipients/lookup', () => ({}));

  await pasteText(await startApp(), text);

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(lookupRoute).not.toHaveBeenCalled();
});
