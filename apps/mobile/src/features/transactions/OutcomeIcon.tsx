import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ResultIcon } from '../../ui/ResultIcon.tsx';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';
import type { DisplayedTransaction } from '../payments/index.ts';

interface OutcomeIconProps {
  status: DisplayedTransaction['status'];
  pendingIcon?: LucideIcon;
}

/** The large icon of a payment's status. It plays haptic feedback when the status is final. */
export function OutcomeIcon({ status, pendingIcon }: OutcomeIconProps): ReactNode {
  const finalResult = status === 'completed' ? 'success' : 'failure';
  useHapticFeedback(status === 'pending' ? undefined : finalResult);
  return status === 'pending' ? (
    <ResultIcon result="pending" icon={pendingIcon} />
  ) : (
    <ResultIcon result={finalResult} />
  );
}
