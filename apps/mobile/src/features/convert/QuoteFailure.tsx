import { hasErrorCode } from '@wallet/api';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';
import { WalletScreen } from '../wallet/index.ts';

export function QuoteFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const description = useErrorMessages().describeError(error) ?? '';
  const canRetry = !hasErrorCode(error, 'conversion_limit_exceeded', 'conversion_too_small', 'insufficient_balance');
  useHapticFeedback('failure');
  const footer = (
    <>
      <Button
        variant={canRetry ? 'secondary' : 'primary'}
        label={t('convert.changeAmount')}
        onPress={() => navigation.goBack()}
      />
      {canRetry && <Button icon={RefreshCw} label={t('common.retry')} onPress={onRetry} />}
    </>
  );
  return (
    <WalletScreen footer={footer}>
      <StatusView icon={CircleAlert} tone="warning" title={t('convert.quoteFailed')} description={description} />
    </WalletScreen>
  );
}
