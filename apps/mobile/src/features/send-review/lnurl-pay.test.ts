import { screen } from '@testing-library/react-native';
import { stubRoute } from '../../../test/api-stub.ts';
import {
  enterPin,
  enterTransfer,
  fillField,
  findButton,
  pasteText,
  pressControl,
  scanCode,
} from '../../../test/app-driver.tsx';
import { buildDollarPreview, INVOICE, SMALLER_INVOICE } from '../../../test/bitcoin-records.ts';
import { LIGHTNING_ADDRESS, LNURL, stubPayService, stubServiceRequest } from '../../../test/lnurl-stubs.ts';
import { buildWallet, PIN } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';
import { stubBitcoinTransfer } from '../../../test/transfer-stubs.ts';

async function reviewFixedAmount(overrides) {
  const callback = stubPayService({ minSendable: 21_000_000, maxSendable: 21_000_000, ...overrides });
  await pasteText(await startApp(), LNURL);
  await findButton('Confirm and send');
  return callback;
}

it('pays a Lightning address an amount typed in dollars', async () => {
  stubPayService();
  const transferRoute = stubBitcoinTransfer();
  await startApp();

  await enterTransfer(LIGHTNING_ADDRESS, '10.5');
  await pressControl('Review');
  await pressControl('Confirm and send');
  await enterPin(PIN);

  await findButton('Done');
  expect(transferRoute.mock.calls).toMatchObject([
    [{ body: { destination: INVOICE, currency: 'USD', amount: 1050, counterparty: LIGHTNING_ADDRESS, note: 'Tips' } }],
  ]);
});

describe('when the rate has risen to 52,500 since $10.50 was typed', () => {
  async function reviewTypedDollars(issueSecondInvoice) {
    const callback = stubPayService();
    callback.mockImplementation(({ query }) => (query.amount === '21000000' ? { pr: INVOICE } : issueSecondInvoice()));
    stubRoute('POST', '/transfers/preview', ({ body }) => ({
      ...buildDollarPreview({ amount: body.destination === INVOICE ? 1103 : 1050 }),
      rateUsdPerBtc: 52_500,
    }));
    await startApp();
    await enterTransfer(LIGHTNING_ADDRESS, '10.5');
    await pressControl('Review');
  }

  it('reviews the typed dollars', async () => {
    await reviewTypedDollars(() => ({ pr: SMALLER_INVOICE }));

    expect(await screen.findByLabelText('Maximum total: $10.56')).toBeOnTheScreen();
  });

  it('reviews the first invoice if the service issues no second one', async () => {
    await reviewTypedDollars(() => ({ status: 'ERROR', reason: 'Already used' }));

    expect(await screen.findByLabelText('Maximum total: $11.09')).toBeOnTheScreen();
  });
});

it('keeps the service’s invoice when the balance is switched', async () => {
  const callback = await reviewFixedAmount();

  await pressControl('From: Dollar balance');

  await screen.findByLabelText('From: Bitcoin balance');
  expect(callback).toHaveBeenCalledTimes(1);
});

it('sends no credentials to the service', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await reviewFixedAmount();

  const requestOptions = fetchSpy.mock.calls
    .filter(([url]) => /lnurlp|callback/.test(url))
    .map(([, options]) => options);
  fetchSpy.mockRestore();
  const expectedOptions = { credentials: 'omit', signal: expect.anything() };
  expect(requestOptions).toEqual([expectedOptions, expectedOptions]);
});

it.each([
  ['0.04', 'The minimum is $0.05'],
  ['16', 'The maximum is $15.00'],
])('disables Review for $%s', async (amountKeys, message) => {
  stubPayService();
  await startApp();

  await enterTransfer(LIGHTNING_ADDRESS, amountKeys);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(await findButton('Review')).toBeDisabled();
});

it('states the limits in sats if no whole cent is between them', async () => {
  stubPayService({ minSendable: 1000, maxSendable: 10_000 });

  await pasteText(await startApp(), LIGHTNING_ADDRESS);

  expect(await screen.findByText('1 sat to 10 sats')).toBeOnTheScreen();
});

it('quotes the reason of a service that rejects the request', async () => {
  stubServiceRequest(() => ({ status: 'ERROR', reason: 'No such user' }));

  await pasteText(await startApp(), LIGHTNING_ADDRESS);

  expect(await screen.findByRole('alert')).toHaveTextContent(/No money moved\. It said: “No such user”$/);
});

it('opens this wallet’s own LNURL as an in-app payment', async () => {
  await scanCode(await startApp(), `lightning:${buildWallet().lnurl}`);

  await pressControl('Send all');
  await pressControl('Review');

  expect(await screen.findByText('@carlos')).toBeOnTheScreen();
});

describe('a comment', () => {
  it('is not offered unless the service accepts one', async () => {
    await reviewFixedAmount();

    expect(screen.queryByText('Comment')).toBeNull();
  });

  it('is sent with a new invoice request', async () => {
    const callback = await reviewFixedAmount({ commentAllowed: 10 });
    await pressControl('Comment: Add one');

    await fillField('Comment', ' Gracias ');
    await pressControl('Save comment');

    await findButton('Comment: Gracias');
    expect(callback.mock.lastCall[0].query.comment).toBe('Gracias');
  });

  it('cannot exceed the service’s limit', async () => {
    await reviewFixedAmount({ commentAllowed: 6 });
    await pressControl('Comment: Add one');

    await fillField('Comment', 'Gracias');

    expect(screen.getByRole('alert')).toHaveTextContent('This recipient accepts up to 6 characters.');
    expect(await findButton('Save comment')).toBeDisabled();
  });
});
