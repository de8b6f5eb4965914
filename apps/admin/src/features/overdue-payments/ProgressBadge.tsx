import type { ManualResolution } from '@wallet/api/console';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOperator } from '../../session/SessionProvider.tsx';
import { StatusBadge } from '../../ui/StatusBadge.tsx';

/** Shows which operator must act next in a two-operator approval. */
export function ProgressBadge({ resolution }: { resolution: ManualResolution | null }): ReactNode {
  const { t } = useTranslation('overduePayments');
  const operator = useOperator();
  if (!resolution) {
    return <StatusBadge tone="warning">{t('progress.unproposed')}</StatusBadge>;
  }
  return resolution.proposerId === operator.id ? (
    <StatusBadge tone="neutral">{t('progress.ownProposal')}</StatusBadge>
  ) : (
    <StatusBadge tone="primary">{t('progress.otherProposal')}</StatusBadge>
  );
}
