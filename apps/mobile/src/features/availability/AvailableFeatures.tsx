import type { PausableFeature } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FactList } from '../../ui/FactList.tsx';
import { SectionLabel } from '../../ui/SectionLabel.tsx';
import { FEATURE_ICONS } from './feature-icons.ts';
import { usePauses } from './pauses.ts';

interface AvailableFeaturesProps {
  label: string;
  features: readonly PausableFeature[];
}

/** Lists those of `features` that are not paused. */
export function AvailableFeatures({ label, features }: AvailableFeaturesProps): ReactNode {
  const { t } = useTranslation();
  const pauses = usePauses(features);
  const facts = features
    .filter((feature) => !pauses.some((pause) => pause.feature === feature))
    .map((feature) => ({
      icon: FEATURE_ICONS[feature],
      tone: 'success' as const,
      title: t(`pauses.names.${feature}`),
      description: t(`pauses.descriptions.${feature}`),
    }));
  if (facts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label={label} />
      <FactList facts={facts} />
    </>
  );
}
