import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from './Chip.tsx';
import { SIZES } from './tokens.ts';

/** A row of chips that scrolls sideways, from one edge of the screen to the other. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

interface FilterChipProps {
  name: string;
  /** Undefined while the filter is not applied. */
  value: string | undefined;
  onChoose: () => void;
  onRemove: () => void;
}

export function FilterChip({ name, value, onChoose, onRemove }: FilterChipProps): ReactNode {
  const { t } = useTranslation();
  if (value === undefined) {
    return <Chip label={name} icon={ChevronDown} onPress={onChoose} />;
  }
  return (
    <Chip
      label={value}
      accessibleName={t('history.removeFilter', { label: value })}
      icon={X}
      tone="primary"
      onPress={onRemove}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SIZES.screenPadding },
  content: { gap: 8, paddingHorizontal: SIZES.screenPadding },
});
