import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session/session-store.ts';
import { FactList } from '../../ui/FactList.tsx';
import { SectionLabel } from '../../ui/SectionLabel.tsx';

/** Advice about payments inside the wallet, and about signing in outside it. */
export function CommonProblems(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const isWalletOpen = session?.nextStep === 'home' && session.recoveryType === undefined;
  const problems = t('support.problems', { returnObjects: true });
  const facts = isWalletOpen
    ? [
        { ...problems.pendingPayment, icon: Hourglass },
        { ...problems.wrongRecipient, icon: UserRound },
        { ...problems.unknownPayment, icon: ShieldAlert },
      ]
    : [
        { ...problems.missingCode, icon: MessageSquare },
        { ...problems.forgottenPin, icon: KeyRound },
        { ...problems.lostPhone, icon: Smartphone },
      ];
  return (
    <>
      <SectionLabel label={t('support.problemsLabel')} />
      <FactList facts={facts.map((fact) => ({ ...fact, tone: 'neutral' }))} />
    </>
  );
}
