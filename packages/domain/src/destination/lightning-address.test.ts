import { expect, it } from 'vitest';
import { encodeLnurl, parseDestination } from './index.ts';

const MAINNET = { network: 'mainnet', ownDomain: 'wallet.example' };
const REGTEST = { network: 'regtest' };
const OWN_LNURL = encodeLnurl('https://wallet.example/.well-known/lnurlp/ana');
const HTTP_LNURL = encodeLnurl('http://shop.example/pay');

it.each([
  'ana@wallet.example',
  ' Ana@Wallet.Example\n',
  'ana+rent@wallet.example',
  'lnurlp://wallet.example/.well-known/lnurlp/ana',
  OWN_LNURL,
  `lightning:${OWN_LNURL}`,
])('parses the own address %s as a username', (input) => {
  expect(parseDestination(input, MAINNET)).toEqual({ type: 'username', username: 'ana' });
});

it.each(['ana@wallet.example.org', 'ana@my.wallet.example'])('parses %s as an outside address', (input) => {
  expect(parseDestination(input, MAINNET)).toMatchObject({ type: 'lightningAddress' });
});

it.each([
  [HTTP_LNURL, 'http://shop.example/pay'],
  ['ana@127.0.0.1:4000', 'http://127.0.0.1:4000/.well-known/lnurlp/ana'],
  ['ana@localhost:4000', 'http://localhost:4000/.well-known/lnurlp/ana'],
])('accepts %s with plain HTTP on regtest', (input, url) => {
  expect(parseDestination(input, REGTEST)).toMatchObject({ url });
});

it.each([
  [HTTP_LNURL, 'invalid_lnurl'],
  ['ana@127.0.0.1:4000', 'invalid_lightning_address'],
  ['ana@shop.example:8443', 'invalid_lightning_address'],
])('rejects %s on mainnet', (input, reason) => {
  expect(parseDestination(input, MAINNET)).toEqual({ type: 'invalid', reason });
});
