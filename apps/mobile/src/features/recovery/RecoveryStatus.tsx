import type { Recovery } from '@wallet/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ReviewProgress } from '../identity/index.ts';

interface RecoveryStatusProps extends Pick<Recovery, 'type' | 'status' | 'rejectionReason'> {
  onResubmit: () => void;
}

export function RecoveryStatus({ type, status, rejectionReason, onResubmit }: RecoveryStatusProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const footers = {
    pending: null,
    approved: <Button label={t('recovery.createPin')} onPress={() => navigation.navigate('RecoveryPin')} />,
    rejected: <Button label={t('common.retry')} onPress={onResubmit} />,
  };
  return (
    <Screen footer={footers[status]}>
      <ReviewProgress
        status={status}
        rejectionReason={rejectionReason}
        title={t(`recovery.status.${status}.title`)}
        description={t(`recovery.status.${status}.description`)}
        submissionDescription={t(`recovery.${type}.submission`)}
        lastStep={{ ...t('recovery.lastStep', { returnObjects: true }), status: 'upcoming' }}
      />
    </Screen>
  );
}
