import { useMutation } from '@tanstack/react-query';
import type { Recovery } from '@wallet/api';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useApi } from '../../api/use-api.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { type ScreenProps, useAppNavigation } from '../../routes/index.ts';
import { useSession, useSetRecoveryType } from '../../session/session-store.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { KYC_APPEARANCES } from '../identity/index.ts';
import { GetHelpButton } from '../support/index.ts';
import { useNeedsCode, useRecovery } from './queries.ts';
import { RecoveryIntroduction } from './RecoveryIntroduction.tsx';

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

function PhoneInUse(): ReactNode {
  const { t } = useTranslation();
  const setRecoveryType = useSetRecoveryType();
  return (
    <Screen footer={<Button label={t('recovery.phoneInUse.action')} onPress={() => setRecoveryType(undefined)} />}>
      <StatusView
        icon={CircleAlert}
        tone="warning"
        title={t('recovery.phoneInUse.title')}
        description={t('recovery.phoneInUse.description')}
      >
        <GetHelpButton />
      </StatusView>
    </Screen>
  );
}

function ReviewStatus({ recovery, onResubmit }: { recovery: Recovery; onResubmit: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, rejectionReason } = recovery;
  const { icon, tone } = KYC_APPEARANCES[status];
  const footer = (
    <>
      {status === 'approved' && (
        <Button label={t('recovery.pinStep.title')} onPress={() => navigation.navigate('RecoveryPin')} />
      )}
      {status === 'rejected' && <Button label={t('common.retry')} onPress={onResubmit} />}
      {status !== 'approved' && <GetHelpButton />}
    </>
  );
  return (
    <Screen footer={footer}>
      <StatusView
        icon={icon}
        tone={tone}
        title={t(`recovery.status.${status}.title`)}
        description={t(
          rejectionReason ? `identity.rejectionReasons.${rejectionReason}` : `recovery.status.${status}.description`,
        )}
      />
    </Screen>
  );
}

/** Shows the next step of the session's recovery, also after a restart. */
export function RecoveryScreen({ navigation, route }: ScreenProps<'Recovery'>): ReactNode {
  const { t } = useTranslation();
  const { type } = route.params;
  const needsCode = useNeedsCode();
  const hasPin = useSession()?.nextStep === 'unlock';
  const query = useRecovery();

  function startRequest(): void {
    if (type === 'forgotPin') {
      navigation.navigate('RecoverySelfie', { type });
    } else {
      navigation.navigate('RecoveryNationalId');
    }
  }

  if (needsCode) {
    return <RecoveryIntroduction type={type} footer={<SendCodeButton />} />;
  }
  if (type === 'lostPhone' && hasPin) {
    return <PhoneInUse />;
  }
  if (query.data === undefined) {
    return (
      <Screen>
        <QueryFallback query={query} skeleton={<ListSkeleton rowCount={3} />} />
      </Screen>
    );
  }
  return query.data ? (
    <ReviewStatus recovery={query.data} onResubmit={startRequest} />
  ) : (
    <RecoveryIntroduction
      type={type}
      isCodeVerified
      footer={<Button label={t('common.continue')} onPress={startRequest} />}
    />
  );
}
