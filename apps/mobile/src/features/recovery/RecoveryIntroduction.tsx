import type { Recovery } from '@wallet/api';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FactList } from '../../ui/FactList.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { SafetyNote } from '../../ui/SafetyNote.tsx';
import { Screen } from '../../ui/Screen.tsx';

interface RecoveryIntroductionProps {
  type: Recovery['type'];
  isCodeVerified?: boolean;
  footer: ReactNode;
}

export function RecoveryIntroduction({ type, isCodeVerified, footer }: RecoveryIntroductionProps): ReactNode {
  const { t } = useTranslation();
  const { title, codeStep, photoStep } = t(`recovery.${type}`, { returnObjects: true });
  return (
    <Screen footer={footer}>
      <Heading title={title} description={t('recovery.description')} />
      <FactList
        facts={[
          isCodeVerified
            ? { ...codeStep, icon: Check, tone: 'success', description: t('common.done') }
            : { ...codeStep, icon: MessageSquare },
          { ...photoStep, icon: Camera },
          { ...t('recovery.pinStep', { returnObjects: true }), icon: Lock },
        ]}
      />
      <SafetyNote message={t('recovery.blockNote')} />
    </Screen>
  );
}
