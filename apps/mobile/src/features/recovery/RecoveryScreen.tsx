import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useApi } from '../../api/use-api.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { type ScreenProps, useAppNavigation } from '../../routes/index.ts';
import { useSession } from '../../session/session-store.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { useHelpHeaderButton } from '../support/index.ts';
import { CancelSignUpFooter } from './CancelSignUpFooter.tsx';
import { PhoneInUse } from './PhoneInUse.tsx';
import { useIsUnlockedSession, useRecovery } from './queries.ts';
import { RecoveryIntroduction } from './RecoveryIntroduction.tsx';
import { RecoveryStatus } from './RecoveryStatus.tsx';

function SendCodeButton(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useAppNavigation();
  const codeRequest = useMutation({
    async mutationFn() {
      const { phone } = await api.getUser();
      await api.requestSignInCode({ phone });
      navigation.navigate('SignInCode', { phone, recoveryType: 'forgotPin' });
    },
  });
  return (
    <>
      <ErrorMessage message={useErrorMessages().describeError(codeRequest.error)} isCentered />
      <Button label={t('signIn.sendCode')} onPress={codeRequest.mutate} isBusy={codeRequest.isPending} />
    </>
  );
}

/** Shows the next step of the session's recovery, also after a restart. */
export function RecoveryScreen({ navigation, route }: ScreenProps<'Recovery'>): ReactNode {
  const { t } = useTranslation();
  const { type } = route.params;
  const isUnlockedSession = useIsUnlockedSession();
  const hasPin = useSession()?.nextStep === 'unlock';
  const query = useRecovery();
  useHelpHeaderButton();

  function startRequest(): void {
    if (type === 'forgotPin') {
      navigation.navigate('RecoverySelfie', { type });
    } else {
      navigation.navigate('RecoveryNationalId');
    }
  }

  if (isUnlockedSession && type === 'lostPhone') {
    const footer = <CancelSignUpFooter onCanceled={startRequest} />;
    return <RecoveryIntroduction type={type} isCodeVerified footer={footer} />;
  }
  if (isUnlockedSession) {
    return <RecoveryIntroduction type={type} footer={<SendCodeButton />} />;
  }
  if (type === 'lostPhone' && hasPin) {
    return <PhoneInUse />;
  }
  if (query.data === undefined) {
    return (
      <Screen>
        <QueryFallback query={query} skeleton={<SummarySkeleton />} />
      </Screen>
    );
  }
  if (query.data === null) {
    const footer = <Button label={t('common.continue')} onPress={startRequest} />;
    return <RecoveryIntroduction type={type} isCodeVerified footer={footer} />;
  }
  const { status, rejectionReason } = query.data;
  return <RecoveryStatus type={type} status={status} rejectionReason={rejectionReason} onResubmit={startRequest} />;
}
