import { screen } from '@testing-library/react-native';
import { buildErrorResponse, stubRoute } from '../../../test/api-stub.ts';
import { findButton, pasteText, pressControl } from '../../../test/app-driver.tsx';
import { ADDRESS, buildLightningPreview, buildOnchainPreview, INVOICE } from '../../../test/bitcoin-records.ts';
import { triggerPolls } from '../../../test/polls.ts';
import { startApp } from '../../../test/start-app.ts';
import { stubWallet } from '../../../test/transfer-stubs.ts';

const REASON = { en: 'Back at 3 PM.', es: 'Volvemos a las 3 p. m.' };
const UNIFIED_URI = `bitcoin:${ADDRESS}?amount=0.00021&lightning=${INVOICE}`;

function stubPauses(...features) {
  stubWallet({ usdCents: 0, pauses: features.map((feature) => ({ feature, reason: REASON })) });
}

/** Returns the mock of the preview route, which rejects `INVOICE` because Lightning is paused. */
function rejectInvoice() {
  const details = { feature: 'lightning', reasonEn: REASON.en, reasonEs: REASON.es };
  return stubRoute('POST', '/transfers/preview', ({ body }) =>
    body.destination === INVOICE ? buildErrorResponse('feature_paused', details) : buildOnchainPreview(body),
  );
}

it('offers the address of a unified code while Lightning is paused', async () => {
  stubPauses('lightning');
  rejectInvoice();
  await pasteText(await startApp(), UNIFIED_URI);

  await pressControl('Pay on-chain instead');

  expect(await screen.findByText('Network fee')).toBeOnTheScreen();
});

it('offers no rail that is paused too', async () => {
  stubPauses('lightning', 'onchain');
  rejectInvoice();

  await pasteText(await startApp(), UNIFIED_URI);

  await findButton('Go back');
  expect(screen.queryByLabelText('Pay on-chain instead')).toBeNull();
});

it('shows the payment when the pause ends', async () => {
  stubPauses('lightning');
  const previewRoute = rejectInvoice();
  await pasteText(await startApp(), INVOICE);
  await screen.findByText(REASON.en);

  stubPauses();
  previewRoute.mockImplementation(({ body }) => buildLightningPreview(body));
  triggerPolls();

  expect(await findButton('Confirm and send')).toBeEnabled();
});

it('offers the bitcoin balance when conversions are paused during Review', async () => {
  await pasteText(await startApp(), INVOICE);
  await findButton('From: Dollar balance');
  stubWallet({ pauses: [{ feature: 'conversion', reason: REASON }] });
  triggerPolls();

  await pressControl('Pay with bitcoin');

  expect(await findButton('From: Bitcoin balance')).toBeOnTheScreen();
});
