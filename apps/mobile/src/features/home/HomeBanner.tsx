import type { WalletSelector } from '@wallet/api';
import { PAUSABLE_FEATURES } from '@wallet/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { Banner } from '../../ui/Banner.tsx';
import { FrozenWalletBanner, PauseSummary } from '../availability/index.ts';
import { useRate } from '../rates/index.ts';
import { OfflineBanner, useAccountRestriction, useIsFrozen, useIsOffline } from '../wallet/index.ts';

const PERSONAL_FEATURES = PAUSABLE_FEATURES.filter((feature) => feature !== 'tax');

/** Shows the most important reason why something on Home, or on the dashboard of `walletId`, is unavailable. */
export function HomeBanner({ walletId }: WalletSelector): ReactNode {
  const navigation = useAppNavigation();
  const { describeCode } = useErrorMessages();
  const isOffline = useIsOffline();
  const restriction = useAccountRestriction();
  const isFrozen = useIsFrozen(walletId);
  const rate = useRate();

  if (isOffline) {
    return <OfflineBanner />;
  }
  if (isFrozen) {
    return <FrozenWalletBanner walletId={walletId} />;
  }
  switch (restriction?.type) {
    case 'kycPending':
    case 'blocked':
      return <Banner icon={Hourglass} message={restriction.message} />;
    case 'kycRejected':
      return (
        <Banner tone="danger" message={restriction.message} onPress={() => navigation.navigate('IdentityStatus')} />
      );
    case 'locked':
      return <Banner icon={Lock} tone="danger" message={restriction.message} />;
    case undefined:
      return rate.isUnavailable ? (
        <Banner message={describeCode('rate_unavailable')} />
      ) : (
        <PauseSummary features={walletId ? PAUSABLE_FEATURES : PERSONAL_FEATURES} />
      );
  }
}
