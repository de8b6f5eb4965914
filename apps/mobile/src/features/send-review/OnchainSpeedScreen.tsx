import type { FeeOption } from '@wallet/api';
import { type Currency, formatAmount } from '@wallet/domain';
import CircleOutline from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { FooterNote } from '../../ui/messages.tsx';
import { RowAmount } from '../../ui/RowAmount.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Touchable } from '../../ui/Touchable.tsx';
import { useRate } from '../rates/index.ts';
import { formatFeeValue } from './format-fee-value.ts';
import { formatArrival, selectFeeOption } from './onchain-speed.ts';

interface SpeedOptionProps {
  option: FeeOption;
  currency: Currency;
  isSelected: boolean;
  onPress: () => void;
}

function SpeedOption({ option, currency, isSelected, onPress }: SpeedOptionProps): ReactNode {
  const { t } = useTranslation();
  const name = t(`send.speeds.${option.speed}`);
  const arrival = formatArrival(option, t);
  const fee = formatAmount(option.feeAmount, currency);
  const { centsPerBtc } = useRate();
  const dollarFee = currency === 'BTC' && centsPerBtc ? formatFeeValue(option, centsPerBtc) : null;
  return (
    <Touchable role="radio" aria-checked={isSelected} label={`${name}, ${arrival}, ${fee}`} onPress={onPress}>
      <ListRow
        leading={
          <Icon
            icon={isSelected ? CircleCheck : CircleOutline}
            size={24}
            color={isSelected ? 'primary' : 'textMuted'}
          />
        }
        title={name}
        subtitle={arrival}
        trailingLabel={fee}
        trailing={<RowAmount amount={fee} secondaryAmount={dollarFee} />}
      />
    </Touchable>
  );
}

export function OnchainSpeedScreen({ navigation, route }: ScreenProps<'OnchainSpeed'>): ReactNode {
  const { t } = useTranslation();
  const { review, currency, feeOptions } = route.params;
  return (
    <Sheet title={t('send.speedTitle')}>
      <Card hasRows>
        {feeOptions.map((option) => (
          <SpeedOption
            key={option.speed}
            option={option}
            currency={currency}
            isSelected={option === selectFeeOption(feeOptions, review.speed)}
            onPress={() => navigation.popTo('SendReview', { ...review, speed: option.speed })}
          />
        ))}
      </Card>
      <FooterNote message={t('send.speedExplanation')} />
    </Sheet>
  );
}
