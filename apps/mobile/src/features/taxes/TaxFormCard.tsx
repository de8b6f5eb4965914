import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { buildFormFields, type TaxFormIdentity } from './build-form-fields.ts';

export function TaxFormCard({ form }: { form: TaxFormIdentity }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card hasRows>
      {buildFormFields(form, t, useLanguage()).map((field) => (
        <DetailRow key={field.label} {...field} />
      ))}
    </Card>
  );
}
