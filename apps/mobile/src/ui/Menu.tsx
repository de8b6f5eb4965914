import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleOutline from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { allowAddressWrap } from './allow-address-wrap.ts';
import { Card } from './Card.tsx';
import { Icon } from './Icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.ts';
import { Touchable } from './Touchable.tsx';

/** A card of `MenuLink`, `MenuSwitch` and `MenuOption` rows. */
export function Menu({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card hasRows style={styles.menu}>
      {children}
    </Card>
  );
}

interface MenuLabelProps {
  icon?: LucideIcon;
  label: string;
  value?: string;
  /** Keeps a value that cannot wrap, such as a username, on one line. */
  shrinksValue?: boolean;
}

function MenuLabel({ icon, label, value = '', shrinksValue }: MenuLabelProps): ReactNode {
  return (
    <>
      {icon && <Icon icon={icon} color="textMuted" />}
      <Row fillsWidth wraps justify="space-between" style={styles.texts}>
        <Text weight="medium">{label}</Text>
        {Boolean(value) && (
          <Text variant="label" weight="regular" color="textMuted" shrinksToFit={shrinksValue} style={styles.value}>
            {allowAddressWrap(value)}
          </Text>
        )}
      </Row>
    </>
  );
}

export function MenuLink({ onPress, ...labelProps }: MenuLabelProps & { onPress: () => void }): ReactNode {
  return (
    <Touchable
      label={[labelProps.label, labelProps.value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <MenuLabel {...labelProps} />
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}

export function MenuSwitch({
  isOn,
  onChange,
  ...labelProps
}: MenuLabelProps & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <MenuLabel {...labelProps} />
      <Switch
        aria-label={labelProps.label}
        value={isOn}
        onValueChange={onChange}
        thumbColor={colors.white}
        trackColor={{ true: colors.primary, false: colors.textMuted }}
        style={styles.switch}
      />
    </View>
  );
}

export function MenuOption({
  isSelected,
  onPress,
  ...labelProps
}: MenuLabelProps & { isSelected: boolean; onPress: () => void }): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} label={labelProps.label} onPress={onPress} style={styles.row}>
      <MenuLabel {...labelProps} />
      <Icon icon={isSelected ? CircleCheck : CircleOutline} size={24} color={isSelected ? 'primary' : 'textMuted'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  menu: { paddingVertical: 0 },
  row: { minHeight: 56, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { columnGap: 12 },
  value: { maxWidth: '100%' },
  switch: { alignSelf: 'center' },
});
