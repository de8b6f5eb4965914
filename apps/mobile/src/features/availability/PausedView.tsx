import type { Pause } from '@wallet/api';
import type { PausableFeature } from '@wallet/domain';
import PauseIcon from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { SafetyNote } from '../../ui/SafetyNote.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { AvailableFeatures } from './AvailableFeatures.tsx';
import { usePauses } from './pauses.ts';

const ALTERNATIVES: Record<PausableFeature, PausableFeature[]> = {
  internal: ['lightning', 'onchain'],
  lightning: ['internal', 'onchain'],
  onchain: ['internal', 'lightning'],
  bank: ['atm'],
  atm: ['bank'],
  tax: [],
  conversion: ['internal', 'lightning', 'onchain'],
};

/** Names what is paused and gives the operator's reason. */
export function PauseReason({ pause, hasContentBelow }: { pause: Pause; hasContentBelow?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusView
      icon={PauseIcon}
      tone="warning"
      title={t(`pauses.titles.${pause.feature}`)}
      description={pause.reason[useLanguage()]}
      hasContentBelow={hasContentBelow}
    />
  );
}

/** Explains a pause, and lists what the user can do instead. */
export function PausedView({ pause }: { pause: Pause }): ReactNode {
  const { t } = useTranslation();
  const alternatives = ALTERNATIVES[pause.feature];
  return (
    <>
      <PauseReason pause={pause} hasContentBelow={alternatives.length > 0} />
      <AvailableFeatures label={t('pauses.alternatives')} features={alternatives} />
    </>
  );
}

export interface PauseGateProps {
  /** What `children` need. */
  features: PausableFeature[];
  /** A button for what still works. */
  action?: ReactNode;
  children: ReactNode;
}

/** Replaces the screen in `children` while one of `features` is paused. The caller's state outlasts the pause. */
export function PauseGate({ features, action, children }: PauseGateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [pause] = usePauses(features);
  if (!pause) {
    return children;
  }
  const footer = action ?? <Button label={t('send.goBack')} onPress={() => navigation.goBack()} />;
  return (
    <WalletScreen footer={footer}>
      <PausedView pause={pause} />
      <SafetyNote message={t('pauses.safetyNote')} />
    </WalletScreen>
  );
}
