import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { FactList } from '../../ui/FactList.tsx';
import { Menu, MenuSwitch } from '../../ui/Menu.tsx';
import { SectionLabel } from '../../ui/SectionLabel.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { useNotificationSetting } from './use-notification-setting.ts';

function NotificationsSwitch(): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { permission, isDeclined, setIsOn } = useNotificationSetting();
  switch (permission) {
    case 'unavailable':
      return <Banner icon={BellOff} message={t('notifications.unavailable')} />;
    case 'denied':
      return <Banner icon={BellOff} message={t('notifications.denied')} onPress={() => void links.openSettings()} />;
    default:
      return (
        <Menu>
          <MenuSwitch
            icon={Bell}
            label={t('notifications.allow')}
            isOn={permission === 'granted' && !isDeclined}
            onChange={setIsOn}
          />
        </Menu>
      );
  }
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const topics = t('notifications.topics', { returnObjects: true });
  return (
    <WalletScreen>
      <NotificationsSwitch />
      <SectionLabel label={t('notifications.topicsLabel')} />
      <FactList
        facts={[
          { ...topics.received, icon: ArrowDownLeft },
          { ...topics.finished, icon: Hourglass },
          { ...topics.account, icon: ShieldCheck },
          { ...topics.invites, icon: Store },
        ]}
      />
    </WalletScreen>
  );
}
