import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useScreenTitle } from '../../routes/use-screen-title.ts';
import { useSession } from '../../session/session-store.ts';
import { ProgressBar } from '../../ui/ProgressBar.tsx';

const SIGN_UP_STEPS = ['details', 'idPhoto', 'selfie', 'pin'] as const;

/** Shows the position of `step` as the header title and a bar. A resubmission has no PIN step. */
export function StepProgress({ step }: { step: (typeof SIGN_UP_STEPS)[number] }): ReactNode {
  const { t } = useTranslation();
  const hasPin = useSession()?.nextStep === 'home';
  const total = hasPin ? SIGN_UP_STEPS.length - 1 : SIGN_UP_STEPS.length;
  const stepNumber = SIGN_UP_STEPS.indexOf(step) + 1;
  useScreenTitle(t('identity.step', { step: stepNumber, total }));
  return <ProgressBar fraction={stepNumber / total} />;
}
