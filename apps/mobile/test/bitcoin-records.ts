import { randomUUID } from 'node:crypto';
import { getFixedAmountSats, parseDestination } from '@wallet/domain';
import { SERVER_TIME } from './api-stub.ts';
import { buildTransaction } from './records.ts';

export const ADDRESS = 'bcrt1qmqxfh7gs79z88rhesdeyhszt667n797943rquq';

// These invoices were signed with the bolt11 package, and expire 15 minutes after SERVER_TIME.
const EXPIRES_AT = '2024-06-10T15:56:00Z';

/** For 21,000 sats. */
export const INVOICE =
  'lnbcrt210u1pnxw85vpp5wdrnmnqjka3sskgy55ne6pyvf4dnkqyvgmclxfzrhxw7qj4g8g2qsp5va78mkt053eknt5gtmkk94wezy30t6asd2z50w05te6lvvfyx9aqdqggdskdsafxqzuy9qypqsqcqpfkxvy566gqv4mue2ezyeq6ygkxe78rnz03xa0whhnrg5cngd4v9lkmz9at648guchnvrqpsm6t2h3dusq4r4pmt2z3mv6hakp6ra3e0gpfymv93';
/** For 20,000 sats. */
export const SMALLER_INVOICE =
  'lnbcrt200u1pnxw85vpp59fnklz0jmya99q9rp4l8yf6gdfxeqqcka5ctljfnrztkeyafm90ssp5va78mkt053eknt5gtmkk94wezy30t6asd2z50w05te6lvvfyx9aqdqggdskdsafxqzuy9qypqsqcqpf5agrm9vwt9uqefhps37fgwq4j5qvy5r98cgc5tmqv43t0u08vw29z0jfzx3k9m5xqc4jrgyjw84wq8w4ym59ygcu5p7ayengfkeqrjcpyslrp9';
export const INVOICE_WITHOUT_AMOUNT =
  'lnbcrt1pnxw85vpp58qu2fkxt33wvc80t6fk0nxlm7ctlzvc95a27ksm7tkrqh6awd94qsp5z5qeymsu7q9yrl3jmlht4s90eqskq29ltrx3tyjh3wkgkha9zxeqdq8235hqucxqzuy9qypqsqcqpflr02a8elzqxlh62z4dehdw5c4team6dks9m9jw4093kevleuj305u3eekyc85ahl6alz22hx65skm783tstykhljdsq5asll5at7dtqpldnxw7';

export function buildLightningPreview({ amount = 21_000 }) {
  return { rail: 'lightning', amount, feeAmount: 105, isInApp: false, description: 'Café', expiresAt: EXPIRES_AT };
}

export const QUOTE_FIELDS = { quoteId: 'quote-id', rateUsdPerBtc: 50_000, quoteExpiresAt: '2024-06-10T15:41:30Z' };

/** The preview of a Lightning payment from dollars, at 20 sats per cent. */
export function buildDollarPreview({ amount = 1050 }) {
  return { ...buildLightningPreview({ amount }), ...QUOTE_FIELDS, feeAmount: 6, counterAmount: amount * 20 };
}

/** Send all assumes the 50,000 sats of `buildWallet`. */
export function buildOnchainPreview({ destination, amount: typedAmount, sendAll }, standardFeeSats = 800) {
  const amount = typedAmount ?? getFixedAmountSats(parseDestination(destination, { network: 'regtest' }));
  const feeOptions = [
    { speed: 'fast', estimatedMinutes: 10, feeAmount: standardFeeSats * 2 },
    { speed: 'standard', estimatedMinutes: 30, feeAmount: standardFeeSats },
    { speed: 'slow', estimatedMinutes: 240, feeAmount: standardFeeSats / 4 },
  ].map((option) => ({ ...option, amount: sendAll ? 50_000 - option.feeAmount : amount }));
  return {
    rail: 'onchain',
    amount: feeOptions[1].amount,
    feeAmount: standardFeeSats,
    isInApp: false,
    address: ADDRESS,
    feeOptions,
  };
}

export function buildBitcoinTransaction(overrides) {
  const fields = { rail: 'lightning', currency: 'BTC', amount: 21_000, counterparty: '', counterpartyUsername: null };
  return buildTransaction({ ...fields, ...overrides });
}

export function buildInvoice({ rail, ...overrides }) {
  const isOnchain = rail === 'onchain';
  return {
    id: randomUUID(),
    walletId: 'wallet-id',
    rail,
    paymentRequest: isOnchain ? ADDRESS : INVOICE_WITHOUT_AMOUNT,
    address: isOnchain ? ADDRESS : null,
    bolt11: isOnchain ? null : INVOICE_WITHOUT_AMOUNT,
    amountSats: null,
    receiveAs: null,
    note: '',
    status: 'open',
    transaction: null,
    expiresAt: EXPIRES_AT,
    createdAt: SERVER_TIME,
    ...overrides,
  };
}
