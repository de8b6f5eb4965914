import { PAUSABLE_FEATURES } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import { FactList } from '../../ui/FactList.tsx';
import { SafetyNote } from '../../ui/SafetyNote.tsx';
import { SectionLabel } from '../../ui/SectionLabel.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { AvailableFeatures } from './AvailableFeatures.tsx';
import { FEATURE_ICONS } from './feature-icons.ts';
import { usePauses } from './pauses.ts';

export function ServiceStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const pauseFacts = usePauses(PAUSABLE_FEATURES).map(({ feature, reason }) => ({
    icon: FEATURE_ICONS[feature],
    tone: 'warning' as const,
    title: t(`pauses.names.${feature}`),
    description: reason[language],
  }));
  return (
    <WalletScreen>
      {pauseFacts.length > 0 && (
        <>
          <SectionLabel label={t('pauses.paused')} />
          <FactList facts={pauseFacts} />
          <SafetyNote message={t('pauses.safetyNote')} />
        </>
      )}
      <AvailableFeatures label={t('pauses.available')} features={PAUSABLE_FEATURES} />
    </WalletScreen>
  );
}
