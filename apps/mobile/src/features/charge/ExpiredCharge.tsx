import type { Charge } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';
import { useIsOffline } from '../wallet/index.ts';

interface ExpiredChargeProps {
  titleBar: ReactNode;
  charge: Charge;
  /** Creates another charge for the same amount. */
  onRenew: () => void;
  onNewCharge: () => void;
}

export function ExpiredCharge({ titleBar, charge, onRenew, onNewCharge }: ExpiredChargeProps): ReactNode {
  const { t } = useTranslation();
  const amount = formatAmount(charge.usdCents, 'USD');
  // Until the server confirms the expiry, a second code could make the customer pay twice.
  const isConfirmed = charge.status === 'expired';
  const unconfirmedDescription = t(useIsOffline() ? 'charge.expiredOffline' : 'charge.expiredChecking');
  useHapticFeedback(isConfirmed ? 'failure' : undefined);

  const footer = (
    <>
      <Button variant="secondary" label={t('charge.newCharge')} onPress={onNewCharge} />
      <Button icon={RefreshCw} label={t('charge.renew', { amount })} onPress={onRenew} isDisabled={!isConfirmed} />
    </>
  );
  return (
    <Screen hasHeader={false} footer={footer}>
      {titleBar}
      <StatusView
        icon={TimerOff}
        tone="warning"
        title={t('charge.expiredTitle')}
        description={isConfirmed ? t('charge.expiredDescription') : unconfirmedDescription}
      />
    </Screen>
  );
}
