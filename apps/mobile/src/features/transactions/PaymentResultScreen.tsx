import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useDevice } from '../../device/device-services.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Column } from '../../ui/layout.tsx';
import { SuccessIcon } from '../../ui/SuccessIcon.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { type DisplayedTransaction, useTransaction } from '../payments/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { ReceiptView, ShareReceiptButton } from './ReceiptView.tsx';

function OutcomeIcon({ status }: Pick<DisplayedTransaction, 'status'>): ReactNode {
  const { haptics } = useDevice();
  useEffect(() => {
    if (status !== 'pending') {
      haptics.playFeedback(status === 'completed' ? 'success' : 'failure');
    }
  }, [haptics, status]);

  if (status === 'completed') {
    return <SuccessIcon />;
  }
  return status === 'pending' ? (
    <IconCircle icon={Hourglass} tone="warning" size={72} />
  ) : (
    <IconCircle icon={X} tone="danger" size={72} />
  );
}

/** The end of every payment flow. A pending payment updates here, and the user can leave it at any time. */
export function PaymentResultScreen({ navigation, route }: ScreenProps<'PaymentResult'>): ReactNode {
  const { t } = useTranslation();
  const { transaction, query } = useTransaction(route.params.transactionId);
  const footer = (
    <>
      <ShareReceiptButton transaction={transaction} />
      <Button label={t('common.done')} onPress={() => navigation.popToTop()} />
    </>
  );
  return (
    <WalletScreen hasHeader={false} footer={footer}>
      <Column gap={12} style={{ paddingTop: useIsCompact() ? 0 : 40 }}>
        {transaction ? (
          <ReceiptView transaction={transaction} icon={<OutcomeIcon status={transaction.status} />} />
        ) : (
          <QueryFallback query={query} skeleton={<SummarySkeleton />} />
        )}
      </Column>
    </WalletScreen>
  );
}
