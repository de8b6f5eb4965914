import type { Rail } from '@wallet/domain';

/** The rail of each type of payable destination. */
export const DESTINATION_RAILS = {
  phone: 'internal',
  username: 'internal',
  internalInvoice: 'internal',
  lightningInvoice: 'lightning',
  onchain: 'onchain',
} satisfies Record<string, Rail>;
