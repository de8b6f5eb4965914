export const TRANSACTION_TYPES = [
  'send',
  'receive',
  'convert',
  'bankIn',
  'bankOut',
  'atmIn',
  'atmOut',
  'charge',
  'tax',
  'refund',
  'refundIn',
] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const TRANSACTION_STATUSES = ['pending', 'completed', 'failed', 'expired', 'canceled'] as const;
export type TransactionStatus = (typeof TRANSACTION_STATUSES)[number];

export const RAILS = ['internal', 'onchain', 'lightning', 'bank', 'atm'] as const;
export type Rail = (typeof RAILS)[number];

const INCOMING_TYPES: readonly TransactionType[] = ['receive', 'bankIn', 'atmIn', 'charge', 'refundIn'];

export function isIncomingType(type: TransactionType): boolean {
  return INCOMING_TYPES.includes(type);
}
