import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { useUser } from '../../session/use-user.ts';
import { Column } from '../../ui/layout.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { SIZES } from '../../ui/tokens.ts';
import { AmountEntry, useAmountInput } from '../payments/index.ts';
import { useIsFrozen } from '../wallet/index.ts';

const DIRECTIONS = ['toPersonal', 'toBusiness'] as const;
type Direction = (typeof DIRECTIONS)[number];

interface DirectionSelectorProps {
  direction: Direction;
  onChange: (direction: Direction) => void;
}

const DirectionSelector = memo(function DirectionSelector({ direction, onChange }: DirectionSelectorProps): ReactNode {
  const { t } = useTranslation();
  const options = DIRECTIONS.map((value) => ({ value, label: t(`business.directions.${value}`) }));
  return <SegmentedControl options={options} selectedValue={direction} onChange={onChange} />;
});

/** Moves money between the owner's two wallets, as an ordinary in-app payment. */
export function OwnerTransferScreen({ navigation, route }: ScreenProps<'OwnerTransfer'>): ReactNode {
  const { t } = useTranslation();
  const { business } = route.params;
  const { data: user } = useUser();
  const input = useAmountInput('USD');
  const [direction, setDirection] = useState<Direction>(useIsFrozen(business.walletId) ? 'toBusiness' : 'toPersonal');
  const walletId = direction === 'toPersonal' ? business.walletId : undefined;
  const isSourceFrozen = useIsFrozen(walletId);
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

  const directionSelector = <DirectionSelector direction={direction} onChange={setDirection} />;
  return (
    <>
      {/* A freeze replaces the whole entry, and the other direction may still work. */}
      {isSourceFrozen && (
        <Column style={{ paddingHorizontal: SIZES.screenPadding, paddingTop: 4 }}>{directionSelector}</Column>
      )}
      <AmountEntry
        walletId={walletId}
        features={['internal']}
        input={input}
        maximumLabel={t('business.transferAll')}
        onSubmit={openReview}
      >
        {directionSelector}
      </AmountEntry>
    </>
  );
}
