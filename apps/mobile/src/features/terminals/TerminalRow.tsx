import type { Terminal } from '@wallet/api';
import type { TerminalStatus } from '@wallet/domain';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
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

interface TerminalRowProps {
  terminal: Pick<Terminal, 'name' | 'status'>;
  subtitle: string;
  onPress: () => void;
}

export function TerminalRow({ terminal: { name, status }, ...rowProps }: TerminalRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      leading={<IconCircle icon={Smartphone} />}
      title={name}
      trailing={<TerminalBadge status={status} />}
      trailingLabel={t(`terminals.statuses.${status}`)}
    />
  );
}
