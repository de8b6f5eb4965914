import { screen } from '@testing-library/react-native';
import { stubRoute } from '../../../test/api-stub.ts';
import { enterPin, findButton, pressControl, pressKeys } from '../../../test/app-driver.tsx';
import { INVOICE } from '../../../test/bitcoin-records.ts';
import { buildSale, CHARGE_ID, openBusinessTab } from '../../../test/business-stubs.ts';
import { buildTransaction, PIN } from '../../../test/records.ts';

async function openRefund(saleFields) {
  stubRoute('GET', `/sales/${CHARGE_ID}`, () => buildSale(saleFields));
  const app = await openBusinessTab();
  await pressControl(/^Today’s sales/);
  await pressControl(/^Carlos R\./);
  await pressControl('Refund');
  return app;
}

it('rejects an amount above what is left of the sale', async () => {
  await openRefund({ refundableCents: 525 });

  await pressKeys('6');

  expect(screen.getByRole('alert')).toHaveTextContent('That’s more than the $5.25 left to refund.');
  expect(await findButton('Review')).toBeDisabled();
});

it('disables a refund that the business balance cannot cover', async () => {
  stubRoute('POST', '/refunds/preview', () => ({
    rail: 'internal',
    usdCents: 60_000,
    currency: 'USD',
    amount: 60_000,
    feeAmount: 0,
    quote: null,
  }));
  await openRefund({ usdCents: 60_000, refundableCents: 60_000 });
  await pressControl('Refund all $600.00');

  await pressControl('Review');

  expect(await findButton('Refund $600.00')).toBeDisabled();
});

it('refunds an outside payer with the fee and the quote that Review showed', async () => {
  const quote = {
    id: 'quote-id',
    inputAmount: 726,
    outputAmount: 14_520,
    rate: 50_000,
    expiresAt: '2024-06-10T15:41:30Z',
  };
  const transaction = buildTransaction({ type: 'refund', rail: 'lightning', counterparty: '' });
  stubRoute('POST', '/refunds/preview', () => ({
    rail: 'lightning',
    usdCents: 725,
    currency: 'BTC',
    amount: 14_500,
    feeAmount: 20,
    quote,
  }));
  stubRoute('GET', '/transactions/:id', () => transaction);
  const createRefund = stubRoute('POST', '/refunds', () => ({ transaction }));
  const { services } = await openRefund({ refundRail: 'lightning', refundableSats: 14_500 });
  await services.clipboard.writeText(INVOICE);
  await pressControl('Refund all $7.25');
  await pressControl('Continue');
  await screen.findByText(/invoice with no amount/);

  await pressControl('Paste');
  await pressControl('Refund $7.25');
  await enterPin(PIN);

  await findButton('Done');
  expect(createRefund.mock.lastCall[0].body).toMatchObject({
    usdCents: 725,
    destination: INVOICE,
    maxFeeAmount: 20,
    quoteId: 'quote-id',
  });
});
