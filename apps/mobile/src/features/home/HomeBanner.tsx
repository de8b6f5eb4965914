import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { Banner } from '../../ui/Banner.tsx';
import { useRate } from '../rates/index.ts';
import { OfflineBanner, useAccountRestriction, useIsOffline } from '../wallet/index.ts';

/** Shows the most important reason why something on Home is unavailable. */
export function HomeBanner(): ReactNode {
  const navigation = useAppNavigation();
  const { describeCode } = useErrorMessages();
  const isOffline = useIsOffline();
  const restriction = useAccountRestriction();
  const rate = useRate();

  if (isOffline) {
    return <OfflineBanner />;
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
      return rate.isUnavailable && <Banner message={describeCode('rate_unavailable')} />;
  }
}
