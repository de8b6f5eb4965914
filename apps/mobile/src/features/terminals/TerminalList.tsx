import type { Terminal } from '@wallet/api';
import { formatPhone } from '@wallet/domain';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { useMaskAmount } from '../../state/use-mask-amount.ts';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { formatNetSales, useTodaySummary } from '../sales/index.ts';
import { TerminalBadge } from './TerminalBadge.tsx';

/** The owner's terminals, each with its employee and its net sales of today. */
export function TerminalList({ terminals }: { terminals: Terminal[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const maskAmount = useMaskAmount();
  const { data: summary } = useTodaySummary();

  function describeTerminal({ id, employeeName, employeePhone }: Terminal): string {
    const totals = summary?.terminals.find(({ terminalId }) => terminalId === id);
    const employee = employeeName ?? (employeePhone ? formatPhone(employeePhone) : t('terminals.noEmployee'));
    return totals ? t('terminals.employeeSales', { employee, amount: maskAmount(formatNetSales(totals)) }) : employee;
  }

  return (
    <Column>
      {terminals.map((terminal) => (
        <ListRow
          key={terminal.id}
          leading={<IconCircle icon={Smartphone} />}
          title={terminal.name}
          subtitle={describeTerminal(terminal)}
          trailing={<TerminalBadge status={terminal.status} />}
          trailingLabel={t(`terminals.statuses.${terminal.status}`)}
          onPress={() => navigation.navigate('TerminalActions', { terminal })}
        />
      ))}
    </Column>
  );
}
