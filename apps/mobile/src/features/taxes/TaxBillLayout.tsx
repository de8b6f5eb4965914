import type { TaxForm } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import { formatMonth } from '@wallet/presentation';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import { AmountSummary } from '../../ui/AmountSummary.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Column } from '../../ui/layout.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { useHasLargeText, useIsCompact } from '../../ui/theme.ts';
import { TaxFormCard } from './TaxFormCard.tsx';

interface TaxBillLayoutProps {
  form: TaxForm;
  /** The amount that the owner confirmed, if the authority has changed it since. */
  previousAmountCents: number | undefined;
  /** The choice of the balance. */
  children: ReactNode;
}

/** With a short phone or large text, the balances precede the form's fields, so that the footer does not hide them. */
export function TaxBillLayout({ form, previousAmountCents, children }: TaxBillLayoutProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const isCompact = useIsCompact() || hasLargeText;
  return (
    <>
      {!isCompact && (
        <Column align="center">
          <IconCircle icon={Landmark} tone="primary" size={56} />
        </Column>
      )}
      <Column accessible>
        <Text color="textMuted" align="center" shrinksToFit>
          {isCompact
            ? `${t('taxes.amountDue')} · ${formatMonth(form.period, 'shortMonth', language)}`
            : t('taxes.amountDue')}
        </Text>
        <AmountSummary amount={formatAmount(form.amountDueCents, 'USD')} />
      </Column>
      {previousAmountCents !== undefined && (
        <Banner message={t('taxes.amountChanged', { amount: formatAmount(previousAmountCents, 'USD') })} />
      )}
      {isCompact ? (
        <>
          {children}
          <TaxFormCard form={form} />
        </>
      ) : (
        <>
          <TaxFormCard form={form} />
          <Column>
            <SectionHeader title={t('wallet.payFrom')} />
            <Column gap={8}>{children}</Column>
          </Column>
        </>
      )}
    </>
  );
}
