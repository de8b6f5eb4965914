import type { Invoice } from '@wallet/api';
import { formatCountdown } from '@wallet/presentation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useRemainingSeconds } from '../../api/countdown.ts';
import { ProgressCard } from '../../ui/ProgressCard.tsx';
import { useIsCompact, useTheme } from '../../ui/theme.ts';
import { useIsOffline } from '../wallet/index.ts';

export function InvoiceCountdown({ invoice }: { invoice: Pick<Invoice, 'createdAt' | 'expiresAt'> }): ReactNode {
  const { createdAt, expiresAt } = invoice;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const lifetimeSeconds = Math.round((Date.parse(expiresAt) - Date.parse(createdAt)) / 1000);
  // The estimate of the server's time can lag by up to a second.
  const seconds = Math.min(useRemainingSeconds(expiresAt), lifetimeSeconds);
  const time = formatCountdown(seconds);
  return (
    <ProgressCard
      icon={!isOffline && <ActivityIndicator aria-hidden color={colors.primary} />}
      label={t(isOffline ? 'receive.stillPayable' : 'receive.waiting')}
      value={useIsCompact() ? time : t('receive.expiresIn', { time })}
      fraction={seconds / lifetimeSeconds}
    />
  );
}
