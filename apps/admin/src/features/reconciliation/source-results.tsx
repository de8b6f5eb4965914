import { Code, Divider, Stack, Text } from '@mantine/core';
import type { ReconciliationSummary } from '@wallet/api/console';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, formatSignedAmount } from '../../ui/Amount.tsx';
import { Fact, FactList } from '../../ui/FactList.tsx';
import { Metric } from '../../ui/Metric.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { StatusBadge } from '../../ui/StatusBadge.tsx';

type SourceSummary = ReconciliationSummary['sources'][number];

export const STATUS_TONES = { matched: 'success', different: 'danger', unreachable: 'warning' } as const;

export function ResultBadge({ status }: { status: SourceSummary['status'] }): ReactNode {
  const { t } = useTranslation('reconciliation');
  return <StatusBadge tone={STATUS_TONES[status]}>{t(`statuses.${status}`)}</StatusBadge>;
}

/** The result of one source in a few characters. */
export function SourceOutcome({ result }: { result: SourceSummary }): ReactNode {
  const { t } = useTranslation('reconciliation');
  // Differences can offset each other.
  return result.status === 'different' && result.differenceAmount !== 0 ? (
    <Amount value={result.differenceAmount} currency={result.currency} positiveSign="+" c="danger" fw={600} />
  ) : (
    <Text span c={result.status === 'matched' ? 'dimmed' : STATUS_TONES[result.status]}>
      {t(`statuses.${result.status}`)}
    </Text>
  );
}

export function SourceFacts({ sources }: { sources: SourceSummary[] }): ReactNode {
  const { t } = useTranslation('reconciliation');
  return (
    <FactList>
      {sources.map((result) => (
        <Fact key={result.source} label={t(`sources.${result.source}`)}>
          <SourceOutcome result={result} />
        </Fact>
      ))}
    </FactList>
  );
}

export function SourcePanel({ result }: { result: SourceSummary }): ReactNode {
  const { t } = useTranslation('reconciliation');
  const { source, currency } = result;
  return (
    <Panel title={t(`sources.${source}`)} actions={<ResultBadge status={result.status} />}>
      {result.status === 'unreachable' ? (
        <Stack gap="sm">
          <Text c="dimmed">{t('unreachableExplanation')}</Text>
          <details>
            <summary>{t('technicalDetails')}</summary>
            <Code lang="en" display="block" mt="xs" p="sm" bdrs="md">
              {result.error}
            </Code>
          </details>
        </Stack>
      ) : (
        <Stack>
          <Metric label={t('difference')}>
            <Text span inherit c={result.status === 'different' ? 'danger' : undefined}>
              {formatSignedAmount(result.differenceAmount, currency, '+')}
            </Text>
          </Metric>
          <Divider />
          <FactList>
            <Fact label={t('ledger')}>
              <Amount value={result.ledgerBalance} currency={currency} />
            </Fact>
            <Fact label={t('inFlight')}>
              <Amount value={result.inFlightAmount} currency={currency} positiveSign="+" />
            </Fact>
            <Fact label={t('reported')}>
              <Amount value={result.sourceBalance} currency={currency} />
            </Fact>
          </FactList>
        </Stack>
      )}
    </Panel>
  );
}
