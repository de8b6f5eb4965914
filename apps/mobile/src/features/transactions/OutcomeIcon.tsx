import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { SuccessIcon } from '../../ui/SuccessIcon.tsx';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';
import type { DisplayedTransaction } from '../payments/index.ts';

interface OutcomeIconProps {
  status: DisplayedTransaction['status'];
  pendingIcon?: LucideIcon;
}

/** The large icon of a payment's status. It plays haptic feedback when the status is final. */
export function OutcomeIcon({ status, pendingIcon = Hourglass }: OutcomeIconProps): ReactNode {
  const finalFeedback = status === 'completed' ? 'success' : 'failure';
  useHapticFeedback(status === 'pending' ? undefined : finalFeedback);

  if (status === 'completed') {
    return <SuccessIcon />;
  }
  return status === 'pending' ? (
    <IconCircle icon={pendingIcon} tone="warning" size={72} />
  ) : (
    <IconCircle icon={X} tone="danger" size={72} />
  );
}
