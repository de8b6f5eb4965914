import type { ChargePreview, TransferPreview } from '@wallet/api';

/** Returns the business's charge that `preview` pays, if it pays one. */
export function getCharge(preview: TransferPreview): ChargePreview | undefined {
  return preview.rail === 'onchain' ? undefined : preview.charge;
}
