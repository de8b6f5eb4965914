import type { DeletionCase } from '@wallet/api/console';
import { CURRENCIES, formatAmount, getBalance } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { ConfirmDialog, ReasonDialog } from '../../forms/dialogs.tsx';

export interface DeletionAction {
  type: 'erasure' | 'cancellation' | 'balanceReturn';
  deletionCase: DeletionCase;
}

export function DeletionDialog({ type, deletionCase, onClose }: DeletionAction & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['deletions', 'common']);
  const api = useApi();
  const { id, fullName } = deletionCase;
  const amount = CURRENCIES.filter((currency) => getBalance(deletionCase, currency) > 0)
    .map((currency) => formatAmount(getBalance(deletionCase, currency), currency))
    .join(' + ');
  const texts = t(type, { returnObjects: true, name: fullName ?? t('common:unnamedUser'), amount });
  switch (type) {
    case 'erasure':
      return <ConfirmDialog texts={texts} isDestructive sendRequest={() => api.eraseUser(id)} onClose={onClose} />;
    case 'cancellation':
      return (
        <ReasonDialog texts={texts} sendRequest={(request) => api.cancelDeletion(id, request)} onClose={onClose} />
      );
    case 'balanceReturn':
      return <ConfirmDialog texts={texts} sendRequest={() => api.returnErasedBalance(id)} onClose={onClose} />;
  }
}
