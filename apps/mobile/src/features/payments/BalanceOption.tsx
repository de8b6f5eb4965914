import type { Currency } from '@wallet/domain';
import CircleOutline from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencyIcon } from '../../ui/CurrencyIcon.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { SIZES } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

interface BalanceOptionProps {
  currency: Currency;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice under "Pay from". */
export function BalanceOption({ currency, description, isSelected, onPress }: BalanceOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`wallet.currencies.${currency}`);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${name}, ${description}`}
      onPress={() => onPress()}
      style={[styles.option, isSelected && styles.selected]}
    >
      <ListRow
        leading={<CurrencyIcon currency={currency} size={40} />}
        title={name}
        subtitle={description}
        trailing={
          <Icon
            icon={isSelected ? CircleCheck : CircleOutline}
            size={24}
            color={isSelected ? 'primary' : 'textMuted'}
          />
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    borderRadius: SIZES.cardRadius,
    borderWidth: 1,
    borderColor: colors.border,
    paddingHorizontal: 16,
    paddingVertical: 3,
  },
  selected: { borderWidth: 2, borderColor: colors.primary, paddingHorizontal: 15, paddingVertical: 2 },
}));
