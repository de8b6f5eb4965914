import type { TransferPreview, TransferPreviewRequest } from '@wallet/api';
import { formatAmount, validateNote } from '@wallet/domain';
import { useMachine } from '@xstate/react';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useBiometricIcon } from '../../session/use-biometrics.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { NoteField, useShowPaymentResult, useSubmitPayment } from '../payments/index.ts';
import { usePaymentRestriction, WalletScreen } from '../wallet/index.ts';
import { sendMachine } from './send-machine.ts';
import { TransferSummary } from './TransferSummary.tsx';

function useSubmitTransfer({
  walletId,
  destination,
  currency,
}: TransferPreviewRequest): (preview: TransferPreview, note: string) => Promise<string | null> {
  const { t } = useTranslation();
  const api = useApi();
  const submitPayment = useSubmitPayment();
  return ({ rail, amount, recipient }, note) =>
    submitPayment({
      walletId,
      description: t('send.authorize', { amount: formatAmount(amount, currency), name: recipient.displayName }),
      expectedTransaction: {
        type: 'send',
        rail,
        currency,
        amount,
        note,
        counterparty: recipient.displayName,
        counterpartyUsername: recipient.username,
      },
      sendRequest: (request) => api.createTransfer({ ...request, destination, currency, amount, note }),
    });
}

export function SendReviewScreen({ route: { params } }: ScreenProps<'SendReview'>): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const restriction = usePaymentRestriction();
  const biometricIcon = useBiometricIcon();
  const submitTransfer = useSubmitTransfer(params);
  const [note, setNote] = useState('');
  const [state, sendEvent] = useMachine(sendMachine, {
    input: { previewTransfer: () => api.previewTransfer(params), submitTransfer },
  });
  const { preview, error, transactionId } = state.context;
  const errorMessage = useErrorMessages().describeError(error);
  useShowPaymentResult(transactionId);

  if (!preview) {
    return (
      <WalletScreen
        footer={
          errorMessage !== null && <Button label={t('common.retry')} onPress={() => sendEvent({ type: 'retry' })} />
        }
      >
        {errorMessage ? (
          <StatusView
            icon={CircleAlert}
            tone="danger"
            title={t('transactions.statuses.void')}
            description={errorMessage}
          />
        ) : (
          <SummarySkeleton />
        )}
      </WalletScreen>
    );
  }
  const footer = (
    <>
      <ErrorMessage message={errorMessage && t('send.notSent', { reason: errorMessage })} isCentered />
      <FooterNote message={restriction ?? t('send.irreversible')} />
      <Button
        icon={biometricIcon}
        label={t('send.confirm')}
        onPress={() => sendEvent({ type: 'confirm', note })}
        isDisabled={restriction !== null || validateNote(note) !== null}
        isBusy={!state.matches('reviewing')}
      />
    </>
  );
  return (
    <WalletScreen footer={footer}>
      <TransferSummary preview={preview} currency={params.currency} />
      <NoteField note={note} onChange={setNote} />
    </WalletScreen>
  );
}
