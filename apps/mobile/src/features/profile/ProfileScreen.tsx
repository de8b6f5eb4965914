import type { User } from '@wallet/api';
import { formatPhone, getPartialName } from '@wallet/domain';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { useSignOut } from '../../session/use-sign-out.ts';
import { useUser } from '../../session/use-user.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { SectionLabel } from '../../ui/SectionLabel.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { KycBadge } from '../identity/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { AccountMenu, MoneyMenu, SecurityMenu } from './ProfileMenus.tsx';

const AVATAR_SIZE = 68;

function ProfileHeader({ user }: { user: User }): ReactNode {
  return (
    <Row gap={16} align="flex-start" style={{ paddingTop: 12 }}>
      <Avatar name={getPartialName(user.fullName ?? '')} size={AVATAR_SIZE} tone="primary" />
      <Row fillsWidth wraps gap={8} justify="space-between" style={{ minHeight: AVATAR_SIZE, alignContent: 'center' }}>
        <Column style={{ maxWidth: '100%' }}>
          <Text variant="subtitle" role="heading" numberOfLines={3}>
            {user.fullName}
          </Text>
          <Row wraps style={{ columnGap: 12 }}>
            <Text weight="medium" color="textMuted" shrinksToFit style={{ maxWidth: '100%' }}>
              {`@${user.username}`}
            </Text>
            <Text color="textMuted">{formatPhone(user.phone)}</Text>
          </Row>
        </Column>
        <KycBadge kycStatus={user.kycStatus} />
      </Row>
    </Row>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: user } = useUser();
  const signOut = useSignOut(t('profile.signOutMessage'));
  return (
    <WalletScreen hasHeader={false}>
      {user ? <ProfileHeader user={user} /> : <ListSkeleton rowCount={1} />}
      <SectionLabel label={t('profile.money')} />
      <MoneyMenu />
      <SectionLabel label={t('profile.security')} />
      <SecurityMenu />
      <SectionLabel label={t('profile.account')} />
      <AccountMenu />
      <Column gap={4} style={{ paddingTop: 12 }}>
        <Button variant="secondary" icon={LogOut} label={t('common.signOut')} onPress={signOut} />
        <Button variant="dangerLink" label={t('deletion.request')} onPress={() => navigation.navigate('Deletion')} />
      </Column>
    </WalletScreen>
  );
}
