import { bech32, bech32m, utf8 } from '@scure/base';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { BITCOIN_NETWORKS, CURRENCIES, MAX_AMOUNT, parseAmount, parseDestination } from './index.ts';

const SPECIAL_CHARACTERS = ['\0', '\uD800', '\uDFFF', '\u202E', '\u00A0', '\n', ' ', '٣', '９', '😀'];

/** Generates concatenations of `fragments` with a little random text between them. */
function joinFragments(fragments) {
  const fragment = fc.oneof(
    { arbitrary: fc.constantFrom(...fragments), weight: 6 },
    { arbitrary: fc.constantFrom(...SPECIAL_CHARACTERS), weight: 1 },
    { arbitrary: fc.string({ unit: 'binary', maxLength: 3 }), weight: 1 },
  );
  return fc.array(fragment, { maxLength: 8 }).map((parts) => parts.join(''));
}

function prependOneOf(prefixes, suffixes) {
  return fc.tuple(fc.constantFrom(...prefixes), suffixes).map((parts) => parts.join(''));
}

const uriTails = joinFragments([
  ...'? & = # / : @ . + [ ] % %00 %ED%A0%80 %FF amount= lightning= message= req- 0.001 1e400 ana example.com'.split(
    ' ',
  ),
  '9'.repeat(400),
]);
const uris = prependOneOf(
  ['', 'bitcoin:bcrt1qmqxfh7gs79z88rhesdeyhszt667n797943rquq?', 'lightning:', 'https://', 'lnurlp://', 'ana@', '+503'],
  uriTails,
);

function generateWords(minLength, maxLength = minLength) {
  return fc.array(fc.nat(31), { minLength, maxLength, size: 'max' });
}

// Random text never has a valid checksum, so these are encoded to reach the code behind that check.
const taggedField = fc
  .tuple(fc.nat(31), fc.oneof(generateWords(52, 53), generateWords(0, 60)))
  .map(([tag, words]) => [tag, Math.floor(words.length / 32), words.length % 32, ...words]);
const invoices = fc
  .tuple(fc.stringMatching(/^lnbcrt(\d{1,30}[munp]?)?$/), generateWords(7), fc.array(taggedField), generateWords(103))
  .map(([prefix, timestamp, fields, signature]) =>
    bech32.encode(prefix, [...timestamp, ...fields.flat(), ...signature, 0], false),
  );
const addresses = fc
  .tuple(fc.constantFrom(bech32, bech32m), fc.constantFrom('bc', 'bcrt', 'lnbcrt', 'lnurl'), generateWords(0, 70))
  .map(([encoding, prefix, words]) => encoding.encode(prefix, words, false));
const lnurls = uris.map((uri) => bech32.encode('lnurl', bech32.toWords(utf8.decode(uri.toWellFormed())), false));

it.each(Object.entries({ uris, invoices, addresses, lnurls }))(
  'parseDestination classifies arbitrary %s without throwing',
  (_name, inputs) => {
    const property = fc.property(inputs, fc.constantFrom(...BITCOIN_NETWORKS), (input, network) => {
      expect(parseDestination(input, { network, ownDomain: 'example.com' })).toHaveProperty('type');
    });

    return fc.assert(property, { seed: 1, numRuns: 1000 });
  },
);

it.each(CURRENCIES)('parseAmount returns a reason or an integer within the limits for any text in %s', (currency) => {
  const inputs = joinFragments([...'0 1 25 000 999 . , - + e $ usd sats Infinity NaN 0x'.split(' '), '9'.repeat(400)]);
  const property = fc.property(inputs, (input) => {
    const { amount, reason } = parseAmount(input, currency);
    return reason ? amount === undefined : Number.isInteger(amount) && amount >= 1 && amount <= MAX_AMOUNT;
  });

  return fc.assert(property, { seed: 1, numRuns: 3000 });
});
