import type { TerminalStatus } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge.tsx';
import type { Tone } from '../../ui/tokens.ts';

const STATUS_TONES: Record<TerminalStatus, Tone> = {
  unassigned: 'neutral',
  invited: 'warning',
  active: 'success',
  suspended: 'danger',
  removed: 'neutral',
};

export function TerminalBadge({ status }: { status: TerminalStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`terminals.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
