import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useScreenTitle } from '../../routes/use-screen-title.ts';
import { useSession } from '../../session/session-store.ts';
import { ProgressBar } from '../../ui/ProgressBar.tsx';

type Step = 'details' | 'idPhoto' | 'selfie' | 'pin';

function useSteps(): Step[] {
  const session = useSession();
  if (session?.recoveryType === 'forgotPin') {
    return ['selfie', 'pin'];
  }
  const isResubmission = session?.nextStep === 'home';
  return isResubmission ? ['details', 'idPhoto', 'selfie'] : ['details', 'idPhoto', 'selfie', 'pin'];
}

/** Shows the position of `step` in the sign-up, resubmission or recovery, as the header title and a bar. */
export function StepProgress({ step }: { step: Step }): ReactNode {
  const { t } = useTranslation();
  const steps = useSteps();
  const stepNumber = steps.indexOf(step) + 1;
  useScreenTitle(t('identity.step', { step: stepNumber, total: steps.length }));
  return <ProgressBar fraction={stepNumber / steps.length} />;
}
