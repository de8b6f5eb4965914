import Bell from 'lucide-react-native/icons/bell';
import Gauge from 'lucide-react-native/icons/gauge';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, useLanguage } from '../../i18n/language.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { useBusiness } from '../../session/use-business.ts';
import { useUser } from '../../session/use-user.ts';
import { usePreference } from '../../state/preferences.ts';
import { Menu, MenuLink } from '../../ui/Menu.tsx';
import { useBankAccounts } from '../banks/index.ts';
import { useDevices } from '../devices/index.ts';
import { ReceiveSettings } from '../receive/index.ts';
import { BiometricsSetting } from './BiometricsSetting.tsx';

function formatCount(items: unknown[] | undefined): string | undefined {
  return items?.length ? String(items.length) : undefined;
}

function BusinessLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: business } = useBusiness();
  if (business) {
    return (
      <MenuLink
        icon={Store}
        label={t('business.settings')}
        onPress={() => navigation.navigate('BusinessSettings', { businessId: business.id })}
      />
    );
  }
  return (
    business === null && (
      <MenuLink icon={Store} label={t('business.create')} onPress={() => navigation.navigate('CreateBusiness')} />
    )
  );
}

export function MoneyMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isApproved = useUser().data?.kycStatus === 'approved';
  return (
    <Menu>
      <MenuLink
        icon={Landmark}
        label={t('banks.title')}
        value={formatCount(useBankAccounts().data)}
        onPress={() => navigation.navigate('BankAccounts', {})}
      />
      {isApproved && (
        <>
          <ReceiveSettings />
          <MenuLink icon={Gauge} label={t('profile.limits.title')} onPress={() => navigation.navigate('Limits')} />
          <BusinessLink />
        </>
      )}
    </Menu>
  );
}

export function SecurityMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Menu>
      <MenuLink icon={Lock} label={t('profile.changePin')} onPress={() => navigation.navigate('ChangePin')} />
      <BiometricsSetting />
      <MenuLink
        icon={Smartphone}
        label={t('devices.title')}
        value={formatCount(useDevices().data)}
        onPress={() => navigation.navigate('Devices')}
      />
    </Menu>
  );
}

export function AccountMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [colorScheme] = usePreference('colorScheme');
  return (
    <Menu>
      <MenuLink icon={IdCard} label={t('profile.details')} onPress={() => navigation.navigate('PersonalDetails')} />
      <MenuLink icon={Bell} label={t('notifications.title')} onPress={() => navigation.navigate('Notifications')} />
      <MenuLink
        icon={Languages}
        label={t('profile.language')}
        value={LANGUAGE_NAMES[useLanguage()]}
        onPress={() => navigation.navigate('Language')}
      />
      <MenuLink
        icon={SunMoon}
        label={t('profile.theme')}
        value={t(colorScheme ? `profile.themes.${colorScheme}` : 'profile.sameAsDevice')}
        onPress={() => navigation.navigate('Theme')}
      />
      <MenuLink icon={Shield} label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
      <MenuLink icon={LifeBuoy} label={t('support.title')} onPress={() => navigation.navigate('Help', {})} />
    </Menu>
  );
}
