export * from './parse-destination.ts';
export * from './payment-link.ts';
