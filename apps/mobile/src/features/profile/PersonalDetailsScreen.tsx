import { useQuery } from '@tanstack/react-query';
import { formatPhone, getStartOfLocalDate } from '@wallet/domain';
import { formatDate } from '@wallet/presentation';
import AtSign from 'lucide-react-native/icons/at-sign';
import IdCard from 'lucide-react-native/icons/id-card';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useApi } from '../../api/use-api.ts';
import { useLanguage } from '../../i18n/language.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { USER_QUERY_KEY, useUser } from '../../session/use-user.ts';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { Menu, MenuLink } from '../../ui/Menu.tsx';
import { SafetyNote } from '../../ui/SafetyNote.tsx';
import { SectionLabel } from '../../ui/SectionLabel.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { KYC_APPEARANCES } from '../identity/index.ts';
import { WalletScreen } from '../wallet/index.ts';

function IdentityDetails(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  // The national ID and birth date stay out of the offline cache, and out of memory once the screen closes.
  const query = useQuery({ queryKey: [...USER_QUERY_KEY, 'details'], queryFn: useApi().getPersonalDetails, gcTime: 0 });
  if (!query.data) {
    return <QueryFallback query={query} skeleton={<Skeleton width="100%" height={136} color="surface" />} />;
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
          <MenuLink
            icon={AtSign}
            label={t('profile.username')}
            value={`@${user.username}`}
            onPress={() => navigation.navigate('ChangeUsername', { username: user.username })}
          />
          <MenuLink
            icon={Phone}
            label={t('profile.phone')}
            value={formatPhone(user.phone)}
            onPress={() => navigation.navigate('ChangePhone')}
          />
          <MenuLink
            icon={IdCard}
            label={t('profile.identity')}
            value={t(`identity.status.${KYC_APPEARANCES[user.kycStatus].textKey}.badge`)}
            onPress={() => navigation.navigate('IdentityStatus')}
          />
        </Menu>
      )}
      <SectionLabel label={t('profile.fromIdCard')} />
      <IdentityDetails />
    </WalletScreen>
  );
}
