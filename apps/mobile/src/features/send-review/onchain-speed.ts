import type { FeeOption, OnchainSpeed, TransferPreview } from '@wallet/api';
import { decodeAddress, getDustLimitSats } from '@wallet/domain';
import type { TFunction } from 'i18next';

/** With Send all, a higher fee can leave less than the dust limit. */
export function omitUnpayableSpeeds(preview: TransferPreview): TransferPreview {
  if (preview.rail !== 'onchain') {
    return preview;
  }
  const decoded = decodeAddress(preview.address);
  const minimumSats = decoded ? getDustLimitSats(decoded.addressType) : 1;
  return {
    ...preview,
    feeOptions: preview.feeOptions.filter(({ amount, counterAmount }) => (counterAmount ?? amount) >= minimumSats),
  };
}

/** Returns the option of `speed`, or else the cheapest one. */
export function selectFeeOption(feeOptions: FeeOption[], speed: OnchainSpeed = 'standard'): FeeOption | undefined {
  return feeOptions.find((option) => option.speed === speed) ?? feeOptions.at(-1);
}

/** Returns `preview` with the amount and fee of `speed`. The amount depends on the speed only for Send all. */
export function applySpeed<Preview extends TransferPreview>(
  preview: Preview,
  speed: OnchainSpeed | undefined,
): { preview: Preview; speed?: OnchainSpeed } {
  const option = preview.rail === 'onchain' && selectFeeOption(preview.feeOptions, speed);
  if (!option) {
    return { preview };
  }
  const { amount, feeAmount, counterAmount } = option;
  return { preview: { ...preview, amount, feeAmount, counterAmount }, speed: option.speed };
}

export function formatArrival({ estimatedMinutes }: FeeOption, t: TFunction): string {
  if (estimatedMinutes < 60) {
    return t('send.inMinutes', { minuteCount: estimatedMinutes });
  }
  const hourCount = Math.round(estimatedMinutes / 60);
  return hourCount === 1 ? t('send.inOneHour') : t('send.inHours', { hourCount });
}
