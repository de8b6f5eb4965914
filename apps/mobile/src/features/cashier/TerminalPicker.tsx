import type { AssignedTerminal } from '@wallet/api';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useCashierStatus, useOpenTerminal } from '../../session/cashier-mode.ts';
import { Badge, type BadgeProps } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';

interface TerminalOptionProps {
  terminal: AssignedTerminal;
  isCurrent: boolean;
  onPress: () => void;
}

function TerminalOption({ terminal, isCurrent, onPress }: TerminalOptionProps): ReactNode {
  const { t } = useTranslation();
  let badge: BadgeProps | undefined;
  if (terminal.status === 'suspended') {
    badge = { label: t('terminals.statuses.suspended'), tone: 'danger' };
  } else if (isCurrent) {
    badge = { label: t('cashier.inUse'), tone: 'primary' };
  }
  return (
    <ListRow
      leading={<IconCircle icon={Store} tone="primary" />}
      title={terminal.name}
      subtitle={terminal.businessName}
      trailing={badge ? <Badge {...badge} /> : <Icon icon={ChevronRight} color="textMuted" />}
      trailingLabel={badge?.label}
      onPress={onPress}
    />
  );
}

/** Lists the terminals of the cashier's phone, and opens the one that is pressed. */
export function TerminalPicker({ onOpened }: { onOpened?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { data: status } = useCashierStatus();
  const { mutate: openTerminal, error } = useOpenTerminal();
  return (
    <>
      <Heading title={t('cashier.chooseTitle')} description={t('cashier.chooseDescription')} />
      <ErrorMessage message={useErrorMessages().describeError(error)} />
      <Card variant="outlined" hasRows>
        {status?.terminals.map((terminal) => (
          <TerminalOption
            key={terminal.id}
            terminal={terminal}
            isCurrent={terminal.id === status.currentTerminal?.id}
            onPress={() => openTerminal(terminal.id, { onSuccess: onOpened })}
          />
        ))}
      </Card>
    </>
  );
}
