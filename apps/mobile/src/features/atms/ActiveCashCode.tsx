import type { CashCode } from '@wallet/api';
import { buildCashCodePayload, CASH_CODE_LIFETIME_SECONDS, formatAmount } from '@wallet/domain';
import { formatCountdown } from '@wallet/presentation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemainingSeconds } from '../../api/countdown.ts';
import { useKeepAwake } from '../../device/use-keep-awake.ts';
import { useUser } from '../../session/use-user.ts';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { QrCode } from '../../ui/QrCode.tsx';
import { SafetyNote } from '../../ui/SafetyNote.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { AtmCard } from './AtmCard.tsx';
import { useAtms } from './queries.ts';

function Countdown({ expiresAt }: Pick<CashCode, 'expiresAt'>): ReactNode {
  const { t } = useTranslation();
  const seconds = Math.min(useRemainingSeconds(expiresAt), CASH_CODE_LIFETIME_SECONDS);
  return (
    <>
      <Row wraps justify="space-between" style={{ columnGap: 12 }}>
        <Text variant="label">{t('cashCodes.ready')}</Text>
        <Text variant="label" weight="regular" color="textMuted" isTabular>
          {t('cashCodes.expiresIn', { time: formatCountdown(seconds) })}
        </Text>
      </Row>
      <ProgressBar fraction={seconds / CASH_CODE_LIFETIME_SECONDS} />
    </>
  );
}

export function ActiveCashCode({ cashCode, code }: { cashCode: CashCode; code: string }): ReactNode {
  const { t } = useTranslation();
  const { data: user } = useUser();
  const [qrSize, paddingVertical] = useIsCompact() ? [172, 12] : [228, 20];
  useKeepAwake();
  const atm = useAtms().data?.find(({ id }) => id === cashCode.atmId);
  return (
    <>
      <Card style={{ paddingHorizontal: 20, paddingVertical }}>
        <Column gap={4}>
          <Text variant="caption" color="textMuted" align="center">
            {t('cashCodes.instructions')}
          </Text>
          <Text variant="amount" align="center" aria-label={[...code].join(' ')} isTabular style={{ letterSpacing: 1 }}>
            {`${code.slice(0, 3)} ${code.slice(3)}`}
          </Text>
        </Column>
        {user && (
          <QrCode value={buildCashCodePayload(user.phone, code)} label={t('cashCodes.qrLabel')} maxSize={qrSize} />
        )}
        <Countdown expiresAt={cashCode.expiresAt} />
      </Card>
      {atm && <AtmCard atm={atm} />}
      <SafetyNote
        message={t(`cashCodes.${cashCode.type}.safety`, { amount: formatAmount(cashCode.usdCents, 'USD') })}
      />
    </>
  );
}
