import { Group } from '@mantine/core';
import type { UserSummary } from '@wallet/api/console';
import type { KycStatus } from '@wallet/domain';
import { Snowflake } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../ui/StatusBadge.tsx';
import type { Tone } from '../../ui/theme.ts';

const KYC_TONES: Record<KycStatus, Tone> = {
  none: 'neutral',
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
};

export function UserBadges({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation('users');
  if (user.erasedAt) {
    return <StatusBadge tone="neutral">{t('erased')}</StatusBadge>;
  }
  return (
    <Group gap={6}>
      <StatusBadge tone={KYC_TONES[user.kycStatus]}>{t(`kycStatuses.${user.kycStatus}`)}</StatusBadge>
      {user.isFrozen && (
        <StatusBadge tone="warning" icon={Snowflake}>
          {t('frozen')}
        </StatusBadge>
      )}
      {user.deletionRequestedAt && <StatusBadge tone="neutral">{t('deletionRequested')}</StatusBadge>}
    </Group>
  );
}
