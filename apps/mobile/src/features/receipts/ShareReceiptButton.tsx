import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerClock } from '../../api/server-clock.ts';
import { useDevice } from '../../device/device-services.ts';
import { useLanguage } from '../../i18n/language.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { buildReceiptHtml } from './build-receipt-html.ts';
import type { Receipt } from './receipt.ts';

const SHORT_ID_LENGTH = 8;

interface ShareReceiptButtonProps {
  receipt: Receipt;
  /** If false, the PDF starts with a warning that it proves no payment. */
  isCompleted?: boolean;
}

/** Shares `receipt` as a PDF. The phone renders it, so it works offline. */
export function ShareReceiptButton({ receipt, isCompleted = true }: ShareReceiptButtonProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { documents } = useDevice();
  const serverClock = useServerClock();
  const id = (receipt.identifiers.at(-1)?.value ?? '').replace(/\W/g, '').slice(0, SHORT_ID_LENGTH);
  const sharing = useMutation({
    mutationFn: () =>
      documents.sharePdf({
        html: buildReceiptHtml(receipt, { isCompleted, now: serverClock.getNow(), language, t }),
        fileName: t('receipts.fileName', { id }),
      }),
  });
  return (
    <>
      <ErrorMessage message={sharing.isError ? t('receipts.failed') : null} isCentered />
      <Button
        variant="secondary"
        icon={Share}
        label={t('transactions.shareReceipt')}
        onPress={sharing.mutate}
        isBusy={sharing.isPending}
      />
    </>
  );
}
