import { formatPhone, getStartOfLocalDate } from '@wallet/domain';
import { formatDate } from '@wallet/presentation';
import AtSign from 'lucide-react-native/icons/at-sign';
import IdCard from 'lucide-react-native/icons/id-card';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useUser } from '../../session/use-user.ts';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { LoadFailureCard } from '../../ui/LoadFailureCard.tsx';
import { Menu, MenuLink } from '../../ui/Menu.tsx';
import { SafetyNote } from '../../ui/SafetyNote.tsx';
import { SectionLabel } from '../../ui/SectionLabel.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { KYC_APPEARANCES, usePersonalDetails } from '../identity/index.ts';
import { GetHelpButton } from '../support/index.ts';
import { WalletScreen } from '../wallet/index.ts';

function IdentityDetails(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = usePersonalDetails();
  if (!query.data) {
    if (query.isPaused) {
      return <SafetyNote message={t('profile.detailsOffline')} />;
    }
    return query.isError ? (
      <LoadFailureCard onRetry={() => void query.refetch()} />
    ) : (
      <Skeleton width="100%" height={136} color="surface" />
    );
  }
  const { fullName, nationalId, dob } = query.data;
  return (
    <>
      <Card hasRows>
        <DetailRow label={t('identity.fullName')} value={fullName} />
        <DetailRow label={t('identity.nationalId')} value={nationalId} />
        <DetailRow label={t('profile.birthDate')} value={formatDate(getStartOfLocalDate(dob), language)} />
      </Card>
      <SafetyNote message={t('profile.detailsNote')} />
      <GetHelpButton />
    </>
  );
}

export function PersonalDetailsScreen({ navigation }: ScreenProps<'PersonalDetails'>): ReactNode {
  const { t } = useTranslation();
  const { data: user } = useUser();
  return (
    <WalletScreen>
      {user && (
        <Menu>
          {/* The server rejects a new username until KYC is approved. */}
          {user.kycStatus === 'approved' && (
            <MenuLink
              icon={AtSign}
              label={t('profile.username')}
              value={`@${user.username}`}
              shrinksValue
              onPress={() => navigation.navigate('ChangeUsername', { username: user.username })}
            />
          )}
          <MenuLink
            icon={Phone}
            label={t('profile.phone')}
            value={formatPhone(user.phone)}
            onPress={() => navigation.navigate('ChangePhone')}
          />
          <MenuLink
            icon={IdCard}
            label={t('profile.identity')}
            value={t(`identity.status.${KYC_APPEARANCES[user.kycStatus].reviewStatus}.badge`)}
            onPress={() => navigation.navigate('IdentityStatus')}
          />
        </Menu>
      )}
      <SectionLabel label={t('profile.fromIdCard')} />
      <IdentityDetails />
    </WalletScreen>
  );
}
