import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useDevice } from '../../device/device-services.ts';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { SuccessIcon } from '../../ui/SuccessIcon.tsx';
import type { DisplayedTransaction } from '../payments/index.ts';

/** The large icon of a payment's status. It plays haptic feedback when the status is final. */
export function OutcomeIcon({ status }: Pick<DisplayedTransaction, 'status'>): ReactNode {
  const { haptics } = useDevice();
  useEffect(() => {
    if (status !== 'pending') {
      haptics.playFeedback(status === 'completed' ? 'success' : 'failure');
    }
  }, [haptics, status]);

  if (status === 'completed') {
    return <SuccessIcon />;
  }
  return status === 'pending' ? (
    <IconCircle icon={Hourglass} tone="warning" size={72} />
  ) : (
    <IconCircle icon={X} tone="danger" size={72} />
  );
}
