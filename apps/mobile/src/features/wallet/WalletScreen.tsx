import type { ReactNode } from 'react';
import { Screen, type ScreenProps } from '../../ui/Screen.tsx';
import { OfflineBanner } from './OfflineBanner.tsx';

/** The `Screen` of a signed-in user, which starts with the offline banner when it applies. */
export function WalletScreen({ children, ...screenProps }: ScreenProps): ReactNode {
  return (
    <Screen {...screenProps}>
      <OfflineBanner />
      {children}
    </Screen>
  );
}
