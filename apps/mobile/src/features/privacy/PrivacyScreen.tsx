import Camera from 'lucide-react-native/icons/camera';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { FactList } from '../../ui/FactList.tsx';
import { SafetyNote } from '../../ui/SafetyNote.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SectionLabel } from '../../ui/SectionLabel.tsx';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactNode {
  const { t } = useTranslation();
  const facts = t('privacy.facts', { returnObjects: true });
  return (
    <Screen>
      <SectionLabel label={t('privacy.collected')} />
      <FactList
        facts={[
          { ...facts.identity, icon: IdCard },
          { ...facts.activity, icon: ReceiptText },
          { ...facts.devices, icon: Smartphone },
        ]}
      />
      <SectionLabel label={t('privacy.shared')} />
      <FactList
        facts={[
          { ...facts.people, icon: UserRound },
          { ...facts.institutions, icon: Landmark },
          { ...facts.reviewers, icon: Camera },
          { ...facts.carriers, icon: MessageSquare },
        ]}
      />
      <SectionLabel label={t('privacy.local')} />
      <FactList
        facts={[
          { ...facts.contacts, icon: Users, tone: 'success' },
          { ...facts.location, icon: MapPin, tone: 'success' },
          { ...facts.biometrics, icon: ScanFace, tone: 'success' },
        ]}
      />
      <SafetyNote message={t('privacy.encryption')} />
      <Button variant="danger" label={t('deletion.request')} onPress={() => navigation.navigate('Deletion')} />
    </Screen>
  );
}
