import type { FeeOption, OnchainSpeed, TransferPreview } from '@wallet/api';
import type { TFunction } from 'i18next';

export const DEFAULT_SPEED: OnchainSpeed = 'standard';

/** Returns undefined if the payment has no choice of speed. */
export function findFeeOption(preview: TransferPreview, speed = DEFAULT_SPEED): FeeOption | undefined {
  return preview.rail === 'onchain' ? preview.feeOptions.find((option) => option.speed === speed) : undefined;
}

/** Returns `preview` with the amount and fee of `speed`. The amount depends on the speed only for Send all. */
export function applySpeed(preview: TransferPreview, speed: OnchainSpeed): TransferPreview {
  const { amount, feeAmount } = findFeeOption(preview, speed) ?? preview;
  return { ...preview, amount, feeAmount };
}

export function formatArrival({ estimatedMinutes }: FeeOption, t: TFunction): string {
  if (estimatedMinutes < 60) {
    return t('send.inMinutes', { minuteCount: estimatedMinutes });
  }
  const hourCount = Math.round(estimatedMinutes / 60);
  return hourCount === 1 ? t('send.inOneHour') : t('send.inHours', { hourCount });
}
