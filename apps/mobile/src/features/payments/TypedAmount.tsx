import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
}

/** The amount being typed, with its unit switch and its error. On a short phone the error replaces the switch. */
export function TypedAmount({ input, errorMessage, hint }: TypedAmountProps): ReactNode {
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
  const defaultLastLine = isCompact && unitSwitch ? unitSwitch : <FooterNote message={hint} />;
  return (
    <Column fillsHeight align="center" justify="center">
      <AmountDisplay text={input.text} unit={input.unit} />
      {!isCompact && unitSwitch}
      <Column align="center" justify="center" style={{ minHeight: SIZES.touchTarget, alignSelf: 'stretch' }}>
        {errorMessage ? <ErrorMessage message={errorMessage} isCentered /> : defaultLastLine}
      </Column>
    </Column>
  );
}
