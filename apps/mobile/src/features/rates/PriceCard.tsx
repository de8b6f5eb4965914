import type { RateSnapshot } from '@wallet/api';
import { formatAmount, toCentsPerBtc } from '@wallet/domain';
import { formatRecentTime } from '@wallet/presentation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerClock } from '../../api/server-clock.ts';
import { useLanguage } from '../../i18n/language.ts';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { PriceChart } from './PriceChart.tsx';
import { useRate, useRateHistory } from './queries.ts';

function PriceChange({ from, to }: { from: RateSnapshot; to: RateSnapshot }): ReactNode {
  const changePerMille = Math.round((to.usdPerBtc / from.usdPerBtc - 1) * 1000);
  return (
    <Text variant="caption" weight="semibold" color={changePerMille > 0 ? 'success' : 'textMuted'} isTabular>
      {`${changePerMille < 0 ? '−' : '+'}${(Math.abs(changePerMille) / 10).toFixed(1)}%`}
    </Text>
  );
}

interface PriceProps {
  snapshot: RateSnapshot;
  firstSnapshot: RateSnapshot | undefined;
  state: 'current' | 'stale' | 'scrubbed';
}

function Price({ snapshot, firstSnapshot, state }: PriceProps): ReactNode {
  const { t } = useTranslation();
  const time = formatRecentTime(new Date(snapshot.fetchedAt), useServerClock().getNow(), useLanguage());
  const captions = { current: t('home.priceAsOf', { time }), stale: t('home.priceUpdated', { time }), scrubbed: time };
  return (
    <>
      <Row wraps align="baseline" style={styles.price}>
        <Text variant="heading">{formatAmount(toCentsPerBtc(snapshot.usdPerBtc), 'USD')}</Text>
        {state === 'stale' ? (
          <Text variant="caption" weight="semibold" color="warning">
            {t('home.stale')}
          </Text>
        ) : (
          firstSnapshot && <PriceChange from={firstSnapshot} to={snapshot} />
        )}
      </Row>
      <Text variant="caption" color="textMuted">
        {captions[state]}
      </Text>
    </>
  );
}

/** The bitcoin price with its 24-hour chart. Scrubbing the chart shows the price at that time. */
export function PriceCard(): ReactNode {
  const { t } = useTranslation();
  const { snapshot, isUnavailable } = useRate();
  const { data: history, isLoading: isHistoryLoading } = useRateHistory();
  const [scrubbedSnapshot, setScrubbedSnapshot] = useState<RateSnapshot | null>(null);
  const latestState = isUnavailable ? 'stale' : 'current';

  return (
    <Card style={styles.card}>
      <Column style={styles.texts}>
        <Text variant="caption" color="textMuted">
          {t('home.price')}
        </Text>
        {snapshot && (
          <Price
            snapshot={scrubbedSnapshot ?? snapshot}
            firstSnapshot={history?.[0]}
            state={scrubbedSnapshot ? 'scrubbed' : latestState}
          />
        )}
        {!snapshot &&
          (isUnavailable ? (
            <>
              <Text variant="heading">{t('home.priceUnavailable')}</Text>
              <Text variant="caption" color="textMuted">
                {t('home.priceRetry')}
              </Text>
            </>
          ) : (
            <Column gap={8} style={styles.skeleton}>
              <Skeleton width={120} height={18} />
              <Skeleton width={88} height={10} />
            </Column>
          ))}
      </Column>
      {isHistoryLoading && !isUnavailable && (
        <Column fillsWidth>
          <Skeleton width="100%" height={48} />
        </Column>
      )}
      {history && history.length > 1 && (
        <PriceChart snapshots={history} isStale={isUnavailable} onScrub={setScrubbedSnapshot} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 88,
    paddingVertical: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: 4,
  },
  // The minimum width keeps the chart still while scrubbing changes the text.
  texts: { minWidth: 160, flexShrink: 1 },
  price: { columnGap: 6 },
  skeleton: { paddingTop: 4 },
});
