import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { formatRate } from '../transactions/index.ts';
import { useQuoteCountdown } from './use-quote-expiry.ts';

/** A quote's rate and countdown, short enough for a footer, where they are always visible. */
export function LockedRateNote({ rate, expiresAt }: { rate: number; expiresAt: string }): ReactNode {
  const { t } = useTranslation();
  const { seconds, fraction } = useQuoteCountdown(expiresAt);
  const isCompact = useIsCompact();
  const countdown = t('convert.secondsLeft', { seconds });
  return (
    <Column gap={4} style={!isCompact && { paddingBottom: 4 }}>
      <Row wraps justify="space-between" style={{ columnGap: 12 }}>
        <Text variant="caption" weight="semibold">
          {formatRate(rate)}
        </Text>
        <Text variant="caption" color="textMuted" isTabular>
          {isCompact ? countdown : `${t('convert.rateLocked')} · ${countdown}`}
        </Text>
      </Row>
      <ProgressBar fraction={fraction} />
    </Column>
  );
}
