import type { TaxForm } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import { formatMonth } from '@wallet/presentation';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import { AmountSummary } from '../../ui/AmountSummary.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Column } from '../../ui/layout.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { buildFormFields } from './build-tax-receipt.ts';

interface TaxBillLayoutProps {
  form: TaxForm;
  /** The amount that the owner confirmed, if the authority has changed it since. */
  previousAmountCents: number | undefined;
  /** The choice of the balance. */
  children: ReactNode;
}

/** A short phone shows the balances before the form's fields, so that the footer does not hide the selected one. */
export function TaxBillLayout({ form, previousAmountCents, children }: TaxBillLayoutProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useIsCompact();
  const formCard = (
    <Card hasRows>
      {buildFormFields(form, t, language).map((field) => (
        <DetailRow key={field.label} {...field} />
      ))}
    </Card>
  );
  return (
    <>
      {!isCompact && (
        <Column align="center">
          <IconCircle icon={Landmark} tone="primary" size={56} />
        </Column>
      )}
      <Column accessible>
        <Text color="textMuted" align="center">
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
          {formCard}
        </>
      ) : (
        <>
          {formCard}
          <Column>
            <SectionHeader title={t('wallet.payFrom')} />
            <Column gap={8}>{children}</Column>
          </Column>
        </>
      )}
    </>
  );
}
