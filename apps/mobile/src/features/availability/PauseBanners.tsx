import { getErrorMessage } from '@wallet/api';
import type { PausableFeature } from '@wallet/domain';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { Banner } from '../../ui/Banner.tsx';
import { usePause, usePauses } from './pauses.ts';

/** Shows the operator's reason while `feature` is paused. */
export function PauseBanner({ feature }: { feature: PausableFeature }): ReactNode {
  const language = useLanguage();
  const pause = usePause(feature);
  const headline = getErrorMessage('feature_paused', language, { feature });
  return pause && <Banner icon={CirclePause} message={`${headline} ${pause.reason[language]}`} />;
}

/** One line for the pauses among `features`, which opens their reasons. */
export function PauseSummary({ features }: { features: readonly PausableFeature[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const [pause, secondPause] = usePauses(features);
  if (!pause) {
    return null;
  }
  const { feature } = pause;
  const message = secondPause ? t('pauses.several') : getErrorMessage('feature_paused', language, { feature });
  return <Banner icon={CirclePause} message={message} onPress={() => navigation.navigate('ServiceStatus')} />;
}
