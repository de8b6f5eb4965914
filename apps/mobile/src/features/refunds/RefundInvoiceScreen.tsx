import { useMutation } from '@tanstack/react-query';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Scanner } from '../scan/index.ts';

/** Reads the Lightning invoice of a customer who paid from another wallet. */
export function RefundInvoiceScreen({ navigation, route: { params } }: ScreenProps<'RefundInvoice'>): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const api = useApi();
  const { sale, usdCents } = params;
  const previewMutation = useMutation({
    mutationFn: (destination: string) => api.previewRefund({ saleId: sale.id, usdCents, destination }),
  });
  return (
    <Scanner
      title={t('refunds.scanTitle')}
      onText={(destination) =>
        previewMutation.mutate(destination, {
          onSuccess: () => navigation.navigate('RefundReview', { ...params, destination }),
        })
      }
      errorMessage={describeError(previewMutation.error)}
      isPending={previewMutation.isPending}
    >
      <Banner icon={Zap} tone="primary" message={t('refunds.askForInvoice')} />
    </Scanner>
  );
}
