import type { CashCode } from '@wallet/api';
import { type CashCodeStatus, formatAmount } from '@wallet/domain';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountSummary } from '../../ui/AmountSummary.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Column } from '../../ui/layout.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import type { Tone } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';
import { OutcomeIcon } from '../transactions/index.ts';

/** `overdue`: the countdown has ended, and only the server knows whether the code was used in time. */
type Outcome = Exclude<CashCodeStatus, 'active' | 'used'> | 'overdue';

const OUTCOME_APPEARANCES: Record<Outcome, { icon: LucideIcon; tone: Tone }> = {
  claimed: { icon: Hourglass, tone: 'warning' },
  failed: { icon: X, tone: 'danger' },
  canceled: { icon: Ban, tone: 'primary' },
  expired: { icon: TimerOff, tone: 'warning' },
  overdue: { icon: TimerOff, tone: 'warning' },
};

/** Shows the amount that the ATM reported, which can differ from the code's. */
function UsedCashCode({ cashCode: { type, usdCents, reportedCents } }: { cashCode: CashCode }): ReactNode {
  const { t } = useTranslation();
  const movedCents = reportedCents ?? usdCents;
  const reported = formatAmount(movedCents, 'USD');
  const adjustment = {
    amount: formatAmount(usdCents, 'USD'),
    difference: formatAmount(Math.abs(usdCents - movedCents), 'USD'),
  };
  useAnnouncement(t(`cashCodes.${type}.usedAnnouncement`, { reported }));
  return (
    <Column fillsHeight justify="center" gap={12}>
      <AmountSummary
        icon={<OutcomeIcon status="completed" />}
        amount={type === 'deposit' ? `+${reported}` : reported}
        amountColor={type === 'deposit' ? 'success' : 'text'}
        description={t(`cashCodes.${type}.used`)}
      />
      {movedCents !== usdCents && <Banner message={t(`cashCodes.${type}.adjusted`, adjustment)} />}
    </Column>
  );
}

/** Says what happened to a code that can no longer be used, and where its money is. */
export function CashCodeOutcome({ cashCode }: { cashCode: CashCode }): ReactNode {
  const { t } = useTranslation();
  const { type, status, usdCents } = cashCode;
  useHapticFeedback(status === 'failed' ? 'failure' : undefined);
  if (status === 'used') {
    return <UsedCashCode cashCode={cashCode} />;
  }
  const outcome = status === 'active' ? 'overdue' : status;
  return (
    <StatusView
      {...OUTCOME_APPEARANCES[outcome]}
      title={t(`cashCodes.titles.${outcome}`)}
      description={t(`cashCodes.${type}.${outcome}`, { amount: formatAmount(usdCents, 'USD') })}
    />
  );
}
