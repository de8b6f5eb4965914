import { useIsFocused } from '@react-navigation/native';
import type { WalletSelector } from '@wallet/api';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenProps, useAppNavigation } from '../../routes/index.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { FactList } from '../../ui/FactList.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { useIsFrozen, WalletScreen } from '../wallet/index.ts';

/** Only the business wallet is selected by a `walletId`. */
function getTextKey(walletId: string | undefined): 'freeze.personal' | 'freeze.business' {
  return walletId === undefined ? 'freeze.personal' : 'freeze.business';
}

export function FrozenWalletBanner({ walletId }: WalletSelector): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Banner
      icon={Snowflake}
      tone="danger"
      message={t(`${getTextKey(walletId)}.banner`)}
      onPress={() => navigation.navigate('FrozenWallet', { walletId })}
    />
  );
}

function FrozenWallet({ walletId }: WalletSelector): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const textKey = getTextKey(walletId);
  const footer = (
    <Button icon={LifeBuoy} label={t('freeze.contactSupport')} onPress={() => navigation.navigate('Help', {})} />
  );
  return (
    <WalletScreen footer={footer}>
      <StatusView
        icon={Snowflake}
        tone="danger"
        title={t(`${textKey}.title`)}
        description={t(`${textKey}.description`)}
        hasContentBelow
      />
      <FactList
        facts={[
          {
            icon: ShieldCheck,
            tone: 'success',
            title: t('freeze.safeTitle'),
            description: t('freeze.safeDescription'),
          },
          {
            icon: ArrowDownLeft,
            tone: 'success',
            title: t(`${textKey}.receivingTitle`),
            description: t(`${textKey}.receivingDescription`),
          },
        ]}
      />
    </WalletScreen>
  );
}

/** Closes when the freeze ends. */
export function FrozenWalletScreen({ navigation, route: { params } }: ScreenProps<'FrozenWallet'>): ReactNode {
  const isFrozen = useIsFrozen(params.walletId);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFrozen && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isFrozen, navigation]);
  return <FrozenWallet {...params} />;
}

/** Replaces the screen in `children` while the wallet is frozen. */
export function FreezeGate({ walletId, children }: WalletSelector & { children: ReactNode }): ReactNode {
  return useIsFrozen(walletId) ? <FrozenWallet walletId={walletId} /> : children;
}
