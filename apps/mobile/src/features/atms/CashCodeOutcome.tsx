import type { CashCode } from '@wallet/api';
import { type CashCodeStatus, formatAmount } from '@wallet/domain';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HapticFeedback } from '../../device/device-services.ts';
import { StatusView } from '../../ui/StatusView.tsx';
import type { Tone } from '../../ui/tokens.ts';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';

/** `overdue`: the countdown has ended, and only the server knows whether the code was used in time. */
type Outcome = Exclude<CashCodeStatus, 'active'> | 'overdue' | 'adjusted';

const OUTCOME_APPEARANCES: Record<Outcome, { icon: LucideIcon; tone: Tone; feedback?: HapticFeedback }> = {
  claimed: { icon: Hourglass, tone: 'warning' },
  used: { icon: Check, tone: 'success', feedback: 'success' },
  adjusted: { icon: Check, tone: 'warning', feedback: 'success' },
  failed: { icon: X, tone: 'danger', feedback: 'failure' },
  canceled: { icon: Ban, tone: 'primary' },
  expired: { icon: TimerOff, tone: 'warning' },
  overdue: { icon: TimerOff, tone: 'warning' },
};

function getOutcome({ status, usdCents, reportedCents }: CashCode): Outcome {
  if (status === 'active') {
    return 'overdue';
  }
  return status === 'used' && reportedCents !== usdCents ? 'adjusted' : status;
}

/** Says what happened to a code that can no longer be used, and where its money is. */
export function CashCodeOutcome({ cashCode }: { cashCode: CashCode }): ReactNode {
  const { t } = useTranslation();
  const outcome = getOutcome(cashCode);
  const { feedback, ...appearance } = OUTCOME_APPEARANCES[outcome];
  useHapticFeedback(feedback);

  const reportedCents = cashCode.reportedCents ?? 0;
  const amounts = {
    amount: formatAmount(cashCode.usdCents, 'USD'),
    reported: formatAmount(reportedCents, 'USD'),
    difference: formatAmount(Math.abs(cashCode.usdCents - reportedCents), 'USD'),
  };
  const title =
    outcome === 'used' || outcome === 'adjusted'
      ? t(`cashCodes.${cashCode.type}.usedTitle`, amounts)
      : t(`cashCodes.titles.${outcome}`);
  return <StatusView {...appearance} title={title} description={t(`cashCodes.${cashCode.type}.${outcome}`, amounts)} />;
}
