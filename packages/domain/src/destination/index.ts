export * from './charge-link.ts';
export * from './destination.ts';
export * from './lightning-address.ts';
export * from './parse-destination.ts';
export { parseLnurlUrl } from './parse-lnurl.ts';
export * from './payment-link.ts';
export * from './resolve-destination.ts';
