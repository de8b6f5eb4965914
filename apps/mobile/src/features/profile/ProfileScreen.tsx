import type { User } from '@wallet/api';
import { formatPhone, getPartialName } from '@wallet/domain';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, useLanguage } from '../../i18n/language.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { useBusiness } from '../../session/use-business.ts';
import { useSignOut } from '../../session/use-sign-out.ts';
import { useUser } from '../../session/use-user.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Menu, MenuLink } from '../../ui/Menu.tsx';
import { SectionLabel } from '../../ui/SectionLabel.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { useBankAccounts } from '../banks/index.ts';
import { KycBadge } from '../identity/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { BiometricsSetting } from './BiometricsSetting.tsx';

function ProfileHeader({ user }: { user: User }): ReactNode {
  return (
    <Row gap={16} style={{ paddingTop: 12 }}>
      <Avatar name={getPartialName(user.fullName ?? '')} size={68} tone="primary" />
      <Column fillsWidth gap={4} align="flex-start">
        <Text variant="subtitle" role="heading">
          {user.fullName}
        </Text>
        <Text color="textMuted">{`@${user.username} · ${formatPhone(user.phone).replaceAll(' ', '\u00A0')}`}</Text>
        <KycBadge kycStatus={user.kycStatus} />
      </Column>
    </Row>
  );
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

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const { data: user } = useUser();
  const { data: bankAccounts } = useBankAccounts();
  const signOut = useSignOut(t('profile.signOutMessage'));
  return (
    <WalletScreen hasHeader={false}>
      {user ? <ProfileHeader user={user} /> : <ListSkeleton rowCount={1} />}
      <SectionLabel label={t('profile.money')} />
      <Menu>
        <MenuLink
          icon={Landmark}
          label={t('banks.title')}
          value={bankAccounts?.length ? String(bankAccounts.length) : undefined}
          onPress={() => navigation.navigate('BankAccounts', {})}
        />
        {user?.kycStatus === 'approved' && <BusinessLink />}
      </Menu>
      <BiometricsSetting />
      <SectionLabel label={t('profile.account')} />
      <Menu>
        <MenuLink icon={IdCard} label={t('profile.identity')} onPress={() => navigation.navigate('IdentityStatus')} />
        <MenuLink
          icon={Languages}
          label={t('profile.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => navigation.navigate('Language')}
        />
      </Menu>
      <Column style={{ paddingTop: 12 }}>
        <Button variant="danger" icon={LogOut} label={t('common.signOut')} onPress={signOut} />
      </Column>
    </WalletScreen>
  );
}
