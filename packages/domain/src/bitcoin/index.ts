export * from './address.ts';
export * from './lightning-rules.ts';
export * from './millisats.ts';
export * from './network.ts';
export * from './onchain-rules.ts';
