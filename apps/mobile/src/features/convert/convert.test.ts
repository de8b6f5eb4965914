import { screen, waitFor, within } from '@testing-library/react-native';
import {
  advanceServerTime,
  buildErrorResponse,
  dropConnection,
  SERVER_TIME,
  stubRoute,
} from '../../../test/api-stub.ts';
import {
  doubleTapControl,
  enterPin,
  findButton,
  pressControl,
  pressControls,
  pressKeys,
  requestQuote,
} from '../../../test/app-driver.tsx';
import { createFakeRateSource } from '../../../test/fake-rate-source.ts';
import { pollUntil } from '../../../test/polls.ts';
import { buildTransaction, PIN } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';
import { stubWallet } from '../../../test/transfer-stubs.ts';

const QUOTE = {
  id: 'quote-id',
  direction: 'usdToBtc',
  inputAmount: 500,
  outputAmount: 10_000,
  rate: 50_000,
  expiresAt: '2024-06-10T15:41:30Z',
};

let quoteRoute;
let conversionRoute;

beforeEach(() => {
  const fields = { type: 'convert', amount: 500, outputAmount: 10_000, rateUsdPerBtc: 50_000 };
  quoteRoute = stubRoute('POST', '/quotes', () => QUOTE);
  conversionRoute = stubRoute('POST', '/conversions', ({ body }) => buildTransaction({ ...fields, id: body.id }));
  stubRoute('GET', '/transactions/:id', ({ params }) => buildTransaction({ ...fields, ...params }));
});

describe('the amount', () => {
  it('quotes the sats that buy the typed dollars after the direction changes', async () => {
    await startApp();
    await pressControls('Convert', '5');

    await pressControls('Bitcoin to dollars', 'Review');

    await screen.findByText('Rate locked');
    expect(quoteRoute.mock.lastCall[0].body).toEqual({ direction: 'btcToUsd', inputAmount: 10_000 });
  });

  it.each([
    { direction: 'Dollars to bitcoin', keys: '10001', message: 'You can convert up to $10,000.00 a day.' },
    { direction: 'Bitcoin to dollars', keys: '19', message: /too small/ },
  ])('is rejected before a quote for $keys from $direction', async ({ direction, keys, message }) => {
    stubWallet({ usdCents: 2_000_000 });
    await startApp();
    await pressControls('Convert', direction);

    await pressKeys(keys);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(await findButton('Review')).toBeDisabled();
  });

  it('cannot be reviewed once the rate is stale', async () => {
    const rateSource = createFakeRateSource();
    await startApp({ rateSource });
    await pressControls('Convert', '5');

    rateSource.getLatestRate.mockResolvedValue({ usdPerBtc: 50_000, fetchedAt: SERVER_TIME, isStale: true });

    await pollUntil(() => expect(screen.getByLabelText('Review')).toBeDisabled());
  });
});

describe('the quote', () => {
  it('shows the balance after the conversion', async () => {
    await startApp();

    await requestQuote('5');

    expect(screen.getByText('Bitcoin · 60,000 sats after')).toBeOnTheScreen();
  });

  it('converts once on a double tap', async () => {
    await startApp();
    await requestQuote('5');

    await doubleTapControl('Confirm');
    await enterPin(PIN);

    await findButton('Done');
    expect(conversionRoute.mock.calls).toMatchObject([[{ body: { quoteId: 'quote-id' } }]]);
  });

  it('counts down on the server’s clock when the phone’s is an hour slow', async () => {
    const { device } = await startApp({ getTimeMs: () => Date.parse(SERVER_TIME) - 3_600_000 });
    await requestQuote('5');

    device.advanceClock(6);
    advanceServerTime(6);

    expect(await screen.findByText('24 s left')).toBeOnTheScreen();
  });

  it('can be confirmed again after the PIN prompt is closed', async () => {
    await startApp();
    await requestQuote('5');
    await pressControl('Confirm');

    await pressControl('Close', within(await screen.findByTestId('pin-prompt')));

    await waitFor(() => expect(screen.getByLabelText('Confirm')).toBeEnabled());
  });

  it('shows the server’s reason for a rejected conversion', async () => {
    conversionRoute.mockReturnValue(buildErrorResponse('insufficient_balance'));
    await startApp();
    await requestQuote('5');

    await pressControl('Confirm');
    await enterPin(PIN);

    expect(await screen.findByRole('alert')).toHaveTextContent('Insufficient balance');
  });

  it('can be requested again after a lost connection', async () => {
    quoteRoute.mockImplementationOnce(dropConnection);
    await startApp();
    await pressControls('Convert', '5', 'Review');

    await pressControl('Try again');

    expect(await screen.findByText('Rate locked')).toBeOnTheScreen();
  });
});
