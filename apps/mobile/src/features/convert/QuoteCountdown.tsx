import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/Icon.tsx';
import { ProgressCard } from '../../ui/ProgressCard.tsx';
import { useQuoteCountdown } from './use-quote-expiry.ts';

export function QuoteCountdown({ expiresAt }: { expiresAt: string }): ReactNode {
  const { t } = useTranslation();
  const { seconds, fraction } = useQuoteCountdown(expiresAt);
  return (
    <ProgressCard
      icon={<Icon icon={Lock} size={16} />}
      label={t('convert.rateLocked')}
      value={t('convert.secondsLeft', { seconds })}
      fraction={fraction}
    />
  );
}
