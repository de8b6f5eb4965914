import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { Column } from '../../ui/layout.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { useTaxPayments } from './queries.ts';
import { TaxPaymentRow } from './TaxPaymentRow.tsx';

const MAX_ROW_COUNT = 3;

/** The latest tax payments. If they have not loaded, "See all" still opens the list, which explains why. */
export function RecentTaxPayments(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { taxPayments, query } = useTaxPayments();
  if (query.isLoading || taxPayments?.length === 0) {
    return null;
  }
  return (
    <Column>
      <SectionHeader title={t('taxes.pastPayments')}>
        <TextButton label={t('home.seeAll')} onPress={() => navigation.navigate('TaxPayments')} />
      </SectionHeader>
      {taxPayments?.slice(0, MAX_ROW_COUNT).map((taxPayment) => (
        <TaxPaymentRow key={taxPayment.id} taxPayment={taxPayment} />
      ))}
    </Column>
  );
}
