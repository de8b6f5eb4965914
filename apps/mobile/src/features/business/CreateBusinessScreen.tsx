import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { Heading } from '../../ui/Heading.tsx';
import { BusinessForm } from './BusinessForm.tsx';

export function CreateBusinessScreen({ navigation }: ScreenProps<'CreateBusiness'>): ReactNode {
  const { t } = useTranslation();
  return (
    <BusinessForm onSaved={() => navigation.popTo('Tabs', { screen: 'Business' })}>
      <Heading title={t('business.createTitle')} description={t('business.createDescription')} />
    </BusinessForm>
  );
}
