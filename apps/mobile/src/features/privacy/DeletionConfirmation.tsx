import { useMutation } from '@tanstack/react-query';
import type { Authorization } from '@wallet/api';
import Archive from 'lucide-react-native/icons/archive';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useDevice } from '../../device/device-services.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useRequestAuthorization } from '../../session/pin-prompt.ts';
import { useSessionStore } from '../../session/session-store.ts';
import { Button } from '../../ui/Button.tsx';
import { FactList } from '../../ui/FactList.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';
import { useIsOffline, WalletScreen } from '../wallet/index.ts';

function useRequestDeletion(): () => Promise<void> {
  const { t } = useTranslation();
  const api = useApi();
  const { alerts, biometrics } = useDevice();
  const sessionStore = useSessionStore();
  const requestAuthorization = useRequestAuthorization();

  async function sendRequest(authorization: Authorization): Promise<void> {
    const { dueAt } = await api.requestDeletion({ authorization });
    await Promise.allSettled([
      sessionStore.saveState({ session: null, deletionDueAt: dueAt }),
      biometrics.deleteToken(),
    ]);
  }

  return async () => {
    // Face ID passes without any action, so it does not show intent.
    const isConfirmed = await alerts.requestConfirmation({
      title: t('deletion.heading'),
      message: t('deletion.description'),
      confirmLabel: t('deletion.confirm'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) {
      await requestAuthorization({ description: t('deletion.prompt'), sendRequest });
    }
  };
}

export function DeletionConfirmation({ retentionYears }: { retentionYears: number }): ReactNode {
  const { t } = useTranslation();
  const request = useMutation({ mutationFn: useRequestDeletion() });
  useHapticFeedback(request.isError ? 'failure' : undefined);
  const isOffline = useIsOffline();
  const facts = t('deletion.facts', { returnObjects: true, retentionYears });
  const footer = (
    <>
      <ErrorMessage message={useErrorMessages().describeError(request.error)} isCentered />
      <FooterNote message={isOffline ? t('deletion.offline') : null} />
      <Button
        variant="danger"
        label={t('deletion.confirm')}
        onPress={request.mutate}
        isDisabled={isOffline}
        isBusy={request.isPending}
      />
    </>
  );
  return (
    <WalletScreen footer={footer}>
      <Heading title={t('deletion.heading')} description={t('deletion.description')} />
      <FactList
        facts={[
          { ...facts.closed, icon: LogOut, tone: 'warning' },
          { ...facts.erased, icon: Trash, tone: 'danger' },
          { ...facts.kept, icon: Archive, tone: 'neutral' },
        ]}
      />
    </WalletScreen>
  );
}
