import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui/Chip.tsx';
import { Column } from '../../ui/layout.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { SIZES } from '../../ui/tokens.ts';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';
import { AmountDisplay } from './AmountDisplay.tsx';
import type { AmountInput } from './use-amount-input.ts';

interface TypedAmountProps {
  input: AmountInput;
  errorMessage?: string | null;
  /** Shown while there is no error. */
  hint?: string | null;
  /** Replaces a missing `hint`, except on a short phone that shows the unit switch. */
  placeholderHint?: string | null;
}

/** The amount being typed, with its unit switch and its error. On a short phone the error replaces the switch. */
export function TypedAmount({ input, errorMessage, hint, placeholderHint }: TypedAmountProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { secondaryAmount, needsRate } = input;
  useHapticFeedback(errorMessage && input.text !== '' ? 'failure' : undefined);
  const unitSwitch = secondaryAmount !== null && (
    <Chip
      label={needsRate ? t(`wallet.enterWithoutRate.${input.currency}`) : secondaryAmount}
      accessibleName={needsRate ? undefined : t('wallet.switchUnit', { amount: secondaryAmount })}
      icon={ArrowUpDown}
      tone={needsRate ? 'warning' : 'neutral'}
      onPress={input.switchUnit}
    />
  );
  const defaultLastLine =
    isCompact && unitSwitch ? (
      <>
        {unitSwitch}
        <FooterNote message={hint} />
      </>
    ) : (
      <FooterNote message={hint ?? placeholderHint} />
    );
  return (
    <Column fillsHeight align="center" justify="center">
      <AmountDisplay text={input.text} unit={input.unit} />
      {!isCompact && unitSwitch}
      <Column align="center" justify="center" gap={4} style={styles.lastLine}>
        {errorMessage ? <ErrorMessage message={errorMessage} isCentered /> : defaultLastLine}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  lastLine: { minHeight: SIZES.touchTarget, paddingVertical: 4, alignSelf: 'stretch' },
});
