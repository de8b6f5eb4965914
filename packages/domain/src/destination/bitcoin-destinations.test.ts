import { bech32, utf8 } from '@scure/base';
import { assert, constantFrom, property, string } from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDustLimitSats, getFixedAmountSats, parseDestination, resolveDestination } from '../index.ts';

// The addresses were encoded with bitcoinjs-lib, and the invoice was signed with the bolt11 package.
const ADDRESS = 'bcrt1qmqxfh7gs79z88rhesdeyhszt667n797943rquq';
const INVOICE =
  'lnbcrt210u1pnxw85vpp5wdrnmnqjka3sskgy55ne6pyvf4dnkqyvgmclxfzrhxw7qj4g8g2qsp5va78mkt053eknt5gtmkk94wezy30t6asd2z50w05te6lvvfyx9aqdqggdskdsafxqzuy9qypqsqcqpfkxvy566gqv4mue2ezyeq6ygkxe78rnz03xa0whhnrg5cngd4v9lkmz9at648guchnvrqpsm6t2h3dusq4r4pmt2z3mv6hakp6ra3e0gpfymv93';
const EXPIRES_AT = new Date('2024-06-10T15:56:00Z');
const UNIFIED_URI = `bitcoin:${ADDRESS}?amount=0.00021&lightning=${INVOICE}`;

function parseOnRegtest(input) {
  return parseDestination(input, { network: 'regtest' });
}

/** Replaces a part of `INVOICE` and recomputes the checksum. The signature then recovers another public key. */
function editInvoice(searchText, replacement) {
  const text = INVOICE.slice(0, -6).replace(searchText, replacement);
  const separatorIndex = text.lastIndexOf('1');
  const words = [...text.slice(separatorIndex + 1)].map((letter) => 'qpzry9x8gf2tvdw0s3jn54khce6mua7l'.indexOf(letter));
  return bech32.encode(text.slice(0, separatorIndex), words, false);
}

function encodeLnurl(url) {
  return bech32.encode('lnurl', bech32.toWords(utf8.decode(url)), false);
}

describe('an address', () => {
  it.each([
    { addressType: 'p2pkh', dustLimitSats: 546, address: 'n1DKMbZoaVqfmRK6qyBGKaTy1YbGJa4gbJ' },
    { addressType: 'p2sh', dustLimitSats: 540, address: '2NCwb3puHvqE9HGATvdVMYEbqWRVSnUhafN' },
    { addressType: 'p2wpkh', dustLimitSats: 294, address: ADDRESS },
    {
      addressType: 'p2wsh',
      dustLimitSats: 330,
      address: 'bcrt1qmqxfh7gs79z88rhesdeyhszt667n7979eqld27ldacd3hyncaqgsn2jm2q',
    },
    {
      addressType: 'p2tr',
      dustLimitSats: 330,
      address: 'bcrt1pmqxfh7gs79z88rhesdeyhszt667n7979eqld27ldacd3hyncaqgseajjju',
    },
    { addressType: 'unknownWitness', dustLimitSats: 354, address: 'bcrt1zmqxfh7gs79z88rhesdeyhszt667n7979kc56r5' },
  ])('of type $addressType has a dust limit of $dustLimitSats sats', ({ address, dustLimitSats }) => {
    expect(getDustLimitSats(parseOnRegtest(address).addressType)).toBe(dustLimitSats);
  });

  it.each([ADDRESS.toUpperCase(), ADDRESS.replace(/.{4}/g, '$& '), `\u202A${ADDRESS}\n`, `BITCOIN:${ADDRESS}`])(
    'is the same when written as %j',
    (input) => {
      expect(parseOnRegtest(input)).toMatchObject({ type: 'onchain', address: ADDRESS, amountMsat: null });
    },
  );
});

describe('an invoice', () => {
  it.each([INVOICE, `LIGHTNING:${INVOICE.toUpperCase()}`, INVOICE.replace(/.{72}/g, '$&\r\n')])(
    'decodes to the fields that were signed (%#)',
    (input) => {
      expect(parseOnRegtest(input)).toMatchObject({
        paymentRequest: INVOICE,
        amountMsat: 21_000_000n,
        description: 'Café',
        expiresAt: EXPIRES_AT,
        paymentHash: '73473dcc12b763085904a5279d048c4d5b3b008c46f1f32443b99de04aa83a14',
        payeePublicKey: '03df42306e8672b7812987479140df7e71f8af65e58fb17909d9787a3351a89377',
      });
    },
  );

  it('for 1,001 msat costs 2 sats', () => {
    expect(getFixedAmountSats(parseOnRegtest(editInvoice('210u', '10010p')))).toBe(2);
  });

  it('with a 60-bit expiry expires at a valid date', () => {
    const { expiresAt } = parseOnRegtest(editInvoice('xqzuy', 'xqvllllllllllll'));

    expect(expiresAt.toISOString()).toBe('9999-12-31T23:59:59.000Z');
  });
});

describe('a bitcoin URI', () => {
  it.each([
    { amount: '0.57', amountMsat: 57_000_000_000n },
    { amount: '.5', amountMsat: 50_000_000_000n },
    { amount: '0.000000010', amountMsat: 1000n },
    { amount: '0', amountMsat: null },
  ])('with amount=$amount is for $amountMsat msat', ({ amount, amountMsat }) => {
    expect(parseOnRegtest(`bitcoin:${ADDRESS}?amount=${amount}`)).toMatchObject({ amountMsat });
  });

  it('keeps a label that has an unescaped percent sign', () => {
    expect(parseOnRegtest(`bitcoin:${ADDRESS}?label=100%`)).toMatchObject({ description: '100%' });
  });

  it('with both rails is an invoice with an on-chain alternative', () => {
    expect(parseOnRegtest(UNIFIED_URI)).toMatchObject({
      paymentRequest: INVOICE,
      onchainAlternative: { address: ADDRESS, amountMsat: 21_000_000n },
    });
  });
});

it.each([
  { input: encodeLnurl('https://shop.example/Pay?id=7'), url: 'https://shop.example/Pay?id=7' },
  { input: 'lnurlp://shop.example:8443/pay', url: 'https://shop.example:8443/pay' },
  { input: 'lightning:Ana@Shop.example', url: 'https://shop.example/.well-known/lnurlp/ana' },
])('derives the service URL $url', ({ input, url }) => {
  expect(parseDestination(input, { network: 'mainnet' })).toMatchObject({ url });
});

it.each([
  { name: 'a mistyped address', input: ADDRESS.replace('mqx', 'mxq'), reason: 'invalid_address' },
  { name: 'a mainnet address', input: 'bc1qmqxfh7gs79z88rhesdeyhszt667n7979a7p7s6', reason: 'wrong_network' },
  { name: 'a signet invoice', input: editInvoice('lnbcrt', 'lntbs'), reason: 'wrong_network' },
  { name: 'a truncated invoice', input: INVOICE.slice(0, 120), reason: 'invalid_invoice' },
  { name: 'a repeated payment hash', input: editInvoice(/pp5.{52}/, '$&$&'), reason: 'invalid_invoice' },
  { name: 'a missing payment secret', input: editInvoice(/sp5.{52}/, ''), reason: 'invalid_invoice' },
  {
    name: 'a fraction of a sat on-chain',
    input: `bitcoin:${ADDRESS}?amount=0.000000015`,
    reason: 'invalid_payment_uri',
  },
  { name: 'a decimal comma', input: `bitcoin:${ADDRESS}?amount=0,5`, reason: 'invalid_payment_uri' },
  { name: 'an unknown required parameter', input: `bitcoin:${ADDRESS}?req-escrow=1`, reason: 'invalid_payment_uri' },
  { name: 'an onion name as user info', input: encodeLnurl('http://a.onion@shop.example/'), reason: 'invalid_lnurl' },
  { name: 'a Lightning address without a domain', input: 'ana@shop', reason: 'invalid_lightning_address' },
  { name: 'text above the length limit', input: `lnbcrt1${'q'.repeat(8000)}`, reason: 'invalid_destination' },
])('rejects $name with $reason', ({ input, reason }) => {
  expect(parseOnRegtest(input)).toEqual({ type: 'invalid', reason });
});

it.each([
  { input: `lno1${'q'.repeat(60)}`, reason: 'unsupported_offer' },
  { input: `sp1${'q'.repeat(113)}`, reason: 'unsupported_silent_payment' },
  { input: '₿ana@example.com', reason: 'unsupported_payment_name' },
  { input: editInvoice('9qypqsq', '9q8pqqpqsq'), reason: 'unsupported_amp_invoice' },
  { input: encodeLnurl('https://shop.example/?tag=login'), reason: 'unsupported_lnurl_action' },
])('reports $reason', ({ input, reason }) => {
  expect(parseOnRegtest(input)).toEqual({ type: 'unsupported', reason });
});

it('never throws on arbitrary text after a known prefix', () => {
  const prefixes = constantFrom(
    '',
    'bitcoin:',
    `bitcoin:${ADDRESS}?amount=`,
    'lightning:',
    'lnbcrt1',
    'lnurl1',
    'bcrt1',
  );
  assert(
    property(prefixes, string({ unit: 'binary' }), (prefix, text) => {
      expect(() => parseOnRegtest(prefix + text)).not.toThrow();
    }),
    { seed: 1, numRuns: 1000 },
  );
});

describe('resolveDestination', () => {
  const beforeExpiry = { network: 'regtest', now: new Date('2024-06-10T15:55:59Z') };
  const atExpiry = { network: 'regtest', now: EXPIRES_AT };

  it('accepts an invoice one second before its expiry', () => {
    expect(resolveDestination(INVOICE, beforeExpiry)).toMatchObject({ type: 'lightningInvoice' });
  });

  it('rejects an invoice at its expiry', () => {
    expect(resolveDestination(INVOICE, atExpiry)).toEqual({ type: 'invalid', reason: 'invoice_expired' });
  });

  it('uses the address of a unified URI whose invoice has expired', () => {
    expect(resolveDestination(UNIFIED_URI, atExpiry)).toMatchObject({ type: 'onchain', address: ADDRESS });
  });

  it('rejects an amount above the limit of one operation', () => {
    const destination = resolveDestination(`bitcoin:${ADDRESS}?amount=21000000`, beforeExpiry);

    expect(destination).toEqual({ type: 'invalid', reason: 'amount_too_large' });
  });
});
