import { QUOTE_LIFETIME_SECONDS } from '@wallet/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemainingSeconds } from '../../api/countdown.ts';
import { Icon } from '../../ui/Icon.tsx';
import { ProgressCard } from '../../ui/ProgressCard.tsx';

export function QuoteCountdown({ expiresAt }: { expiresAt: string }): ReactNode {
  const { t } = useTranslation();
  // The estimate of the server's time can lag by up to a second.
  const seconds = Math.min(useRemainingSeconds(expiresAt), QUOTE_LIFETIME_SECONDS);
  return (
    <ProgressCard
      icon={<Icon icon={Lock} size={16} />}
      label={t('convert.rateLocked')}
      value={t('convert.secondsLeft', { seconds })}
      fraction={seconds / QUOTE_LIFETIME_SECONDS}
    />
  );
}
