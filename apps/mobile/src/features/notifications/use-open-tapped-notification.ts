import { useQueryClient } from '@tanstack/react-query';
import type { NotificationData } from '@wallet/api';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../../device/device-services.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { useAppLock } from '../../session/app-lock.tsx';
import { useRefreshCashierStatus } from '../../session/cashier-mode.ts';
import { USER_QUERY_KEY } from '../../session/use-user.ts';

/** Opens the item of a tapped notification. A tap on a locked app takes effect after the unlock. */
export function useOpenTappedNotification(): void {
  const navigation = useAppNavigation();
  const { notifications } = useDevice();
  const queryClient = useQueryClient();
  const refreshCashierStatus = useRefreshCashierStatus();
  const isLocked = useAppLock().lockStatus === 'locked';
  // The state delays the subscription by one render: the navigator discards actions from its first screen's first effects.
  const [canNavigate, setCanNavigate] = useState(false);
  useEffect(() => setCanNavigate(!isLocked), [isLocked]);

  const openItem = useEffectEvent((data: NotificationData) => {
    switch (data.type) {
      case 'transaction':
        return navigation.push('TransactionDetail', { transactionId: data.transactionId });
      case 'kycDecision':
        void queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
        return navigation.navigate('IdentityStatus');
      case 'terminalInvite':
        void refreshCashierStatus();
        return navigation.popTo('Tabs', { screen: 'Home' });
      case 'newSignIn':
      case 'phoneChange':
      case 'recoveryRequest':
        return navigation.navigate('Devices');
    }
  });
  useEffect(
    () => (canNavigate ? notifications.subscribeToTaps((data) => openItem(data)) : undefined),
    [canNavigate, notifications],
  );
}
