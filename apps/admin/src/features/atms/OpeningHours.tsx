import { parseOpeningHours } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function OpeningHours({ hours }: { hours: string }): ReactNode {
  const { t } = useTranslation('atms');
  return parseOpeningHours(hours) ? hours.replace('-', ' – ') : t('allDay');
}
