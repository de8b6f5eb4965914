import { isAllowedApiUrl } from './is-allowed-api-url.ts';

it.each([
  'https://wallet.example',
  'http://localhost:4000',
  'http://laptop.local:4000',
  'http://10.0.2.2:4000',
  'http://127.0.0.1:4000',
  'http://172.31.0.5:4000',
  'http://192.168.1.20:4000',
])('allows %s', (apiUrl) => {
  expect(isAllowedApiUrl(apiUrl)).toBe(true);
});

it.each([
  '',
  'wallet.example',
  'http://wallet.example',
  'http://203.0.113.7:4000',
  'http://172.32.0.5:4000',
  'http://100.101.102.103:4000',
  'http://192.168.1.20.wallet.example',
  'http://localhost@wallet.example',
])('rejects "%s"', (apiUrl) => {
  expect(isAllowedApiUrl(apiUrl)).toBe(false);
});
