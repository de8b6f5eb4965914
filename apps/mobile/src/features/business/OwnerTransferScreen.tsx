import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { useUser } from '../../session/use-user.ts';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { AmountEntry, useAmountInput } from '../payments/index.ts';

const DIRECTIONS = ['toPersonal', 'toBusiness'] as const;

/** Moves money between the owner's two wallets, as an ordinary in-app payment. */
export function OwnerTransferScreen({ navigation, route }: ScreenProps<'OwnerTransfer'>): ReactNode {
  const { t } = useTranslation();
  const { business } = route.params;
  const { data: user } = useUser();
  const input = useAmountInput('USD');
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>('toPersonal');
  const walletId = direction === 'toPersonal' ? business.walletId : undefined;
  const recipient = direction === 'toPersonal' ? user : business;

  function openReview(): void {
    if (recipient) {
      navigation.navigate('SendReview', {
        walletId,
        destination: `@${recipient.username}`,
        currency: input.currency,
        amount: input.amount,
      });
    }
  }

  return (
    <AmountEntry walletId={walletId} input={input} maximumLabel={t('business.transferAll')} onSubmit={openReview}>
      <SegmentedControl
        options={DIRECTIONS.map((value) => ({ value, label: t(`business.directions.${value}`) }))}
        selectedValue={direction}
        onChange={setDirection}
      />
    </AmountEntry>
  );
}
