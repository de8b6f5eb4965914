import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../device/device-services.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useIsCompact, useTheme } from './theme.ts';
import { SIZES } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

const NONZERO_DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;

export type KeypadKey = (typeof NONZERO_DIGITS)[number] | '0' | '.' | 'delete';

export interface KeyProps {
  label: string;
  /** Shown instead of `label`. */
  symbol?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

function Key({ label, symbol = label, icon, onPress }: KeyProps): ReactNode {
  const { haptics } = useDevice();
  const { colors } = useTheme();
  const height = useIsCompact() ? SIZES.touchTarget : SIZES.rowHeight;
  return (
    <Touchable
      label={label}
      onPress={() => {
        haptics.playFeedback('key');
        onPress();
      }}
      isRepeatable
      style={[styles.key, { height }]}
      pressedStyle={{ backgroundColor: colors.border }}
    >
      {icon ? (
        <Icon icon={icon} size={26} />
      ) : (
        <Text variant="title" weight="medium">
          {symbol}
        </Text>
      )}
    </Touchable>
  );
}

interface KeypadProps {
  onKeyPress: (key: KeypadKey) => void;
  /** The key at the bottom left. */
  extraKey?: 'decimalPoint' | KeyProps;
}

export const Keypad = memo(function Keypad({ onKeyPress, extraKey }: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const decimalKey = { label: t('common.decimalPoint'), symbol: '.', onPress: (): void => onKeyPress('.') };
  const extraKeyProps = extraKey === 'decimalPoint' ? decimalKey : extraKey;
  return (
    <View style={styles.keypad}>
      {NONZERO_DIGITS.map((digit) => (
        <Key key={digit} label={digit} onPress={() => onKeyPress(digit)} />
      ))}
      {extraKeyProps ? <Key {...extraKeyProps} /> : <View style={styles.key} />}
      <Key label="0" onPress={() => onKeyPress('0')} />
      <Key label={t('common.deleteDigit')} icon={Delete} onPress={() => onKeyPress('delete')} />
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', flexWrap: 'wrap' },
  key: { width: '33.3%', alignItems: 'center', justifyContent: 'center', borderRadius: SIZES.fieldRadius },
});
