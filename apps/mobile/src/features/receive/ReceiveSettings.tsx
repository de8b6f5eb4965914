import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { useIsKycIncomplete } from '../../session/use-user.ts';
import { MenuLink } from '../../ui/Menu.tsx';
import { useWallet } from '../wallet/index.ts';

/** The rows of Profile's menu. They are hidden until KYC is approved, because the address cannot receive before then. */
export function ReceiveSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isKycIncomplete = useIsKycIncomplete();
  const { data: wallet } = useWallet();
  if (!wallet || isKycIncomplete) {
    return null;
  }
  return (
    <>
      <MenuLink
        icon={Zap}
        label={t('receive.lightningAddress')}
        value={wallet.lightningAddress}
        onPress={() => navigation.navigate('Receive')}
      />
      <MenuLink
        icon={ArrowLeftRight}
        label={t('receive.receiveAs.title')}
        value={t(`wallet.currencies.${wallet.receiveAs}`)}
        onPress={() => navigation.navigate('ReceiveAsSetting', {})}
      />
    </>
  );
}
