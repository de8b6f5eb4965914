export * from './charge-link.ts';
export * from './destination.ts';
export * from './parse-destination.ts';
export * from './payment-link.ts';
export * from './resolve-destination.ts';
