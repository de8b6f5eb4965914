import { Button, Text } from '@mantine/core';
import type { Difference, ReconciliationSource, SourceResult } from '@wallet/api/console';
import type { Currency } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../ui/Amount.tsx';
import { MissingValue, TextCell } from '../../ui/cells.tsx';
import type { Column } from '../../ui/DataTable.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { PaginatedTable } from '../../ui/PaginatedTable.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { RAIL_ICONS } from '../../ui/rail-icons.ts';
import { DateCell } from '../../ui/time.tsx';

const SOURCE_ICONS = { node: RAIL_ICONS.onchain, bank: RAIL_ICONS.bank, atm: RAIL_ICONS.atm };

export interface SourceDifference {
  /** Unique among all sources, which `difference.id` is not. */
  id: string;
  source: ReconciliationSource;
  currency: Currency;
  difference: Difference;
}

function DifferenceCell({ source, difference: { kind, description, atmName } }: SourceDifference): ReactNode {
  const { t } = useTranslation('reconciliation');
  return (
    <TextCell
      icon={<IconCircle icon={SOURCE_ICONS[source]} />}
      title={t(`kinds.${kind}`)}
      caption={kind === 'statementEntry' ? description : (atmName ?? t(`sources.${source}`))}
    />
  );
}

interface DifferencesPanelProps {
  sources: SourceResult[];
  onCorrect?: (difference: SourceDifference) => void;
}

export function DifferencesPanel({ sources, onCorrect }: DifferencesPanelProps): ReactNode {
  const { t } = useTranslation(['reconciliation', 'common']);
  const comparedSources = sources.filter((result) => result.status !== 'unreachable');
  const differenceCount = comparedSources.reduce((sum, result) => sum + result.differenceCount, 0);
  const rows = comparedSources.flatMap(({ source, currency, differences }) =>
    differences.map((difference) => ({ id: `${source}:${difference.id}`, source, currency, difference })),
  );
  if (rows.length === 0) {
    return null;
  }

  const columns: Column<SourceDifference>[] = [
    { header: t('finding'), width: '32%', renderCell: (row) => <DifferenceCell {...row} /> },
    {
      header: t('common:date'),
      renderCell: ({ difference }) =>
        difference.occurredAt ? <DateCell value={difference.occurredAt} /> : <MissingValue />,
    },
    {
      header: t('ledger'),
      align: 'right',
      renderCell: ({ difference, currency }) => <Amount value={difference.ledgerAmount} currency={currency} />,
    },
    {
      header: t('reported'),
      align: 'right',
      renderCell: ({ difference, currency }) => <Amount value={difference.sourceAmount} currency={currency} />,
    },
    {
      header: t('difference'),
      align: 'right',
      renderCell: ({ difference, currency }) => (
        <Amount value={difference.amount} currency={currency} positiveSign="+" c="danger" fw={600} />
      ),
    },
  ];
  if (onCorrect) {
    columns.push({
      header: t('common:actions'),
      isHeaderHidden: true,
      width: 124,
      align: 'right',
      renderCell: (row) => (
        <Button
          variant="default"
          size="xs"
          aria-description={t(`kinds.${row.difference.kind}`)}
          onClick={() => onCorrect(row)}
        >
          {t('review')}
        </Button>
      ),
    });
  }
  const truncationNote = differenceCount > rows.length && (
    <Text c="dimmed">{t('truncatedDifferences', { rowCount: rows.length, differenceCount })}</Text>
  );

  return (
    <Panel title={t('differences')} actions={truncationNote} isFlush>
      <PaginatedTable label={t('differences')} columns={columns} rows={rows} />
    </Panel>
  );
}
