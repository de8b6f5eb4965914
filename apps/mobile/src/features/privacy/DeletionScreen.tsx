import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useApi } from '../../api/use-api.ts';
import { CardSkeleton } from '../../ui/CardSkeleton.tsx';
import { useSupportInfo } from '../support/index.ts';
import { buildLedgerKey, WalletScreen } from '../wallet/index.ts';
import { BalanceWarning } from './BalanceWarning.tsx';
import { DeletionConfirmation } from './DeletionConfirmation.tsx';
import { PendingItemWarning } from './PendingItemWarning.tsx';

export function DeletionScreen(): ReactNode {
  const supportQuery = useSupportInfo();
  const query = useQuery({
    queryKey: buildLedgerKey('deletionEligibility'),
    queryFn: useApi().getDeletionEligibility,
    gcTime: 0,
  });
  if (!query.data || !supportQuery.data) {
    return (
      <WalletScreen>
        <QueryFallback
          query={query.data ? supportQuery : query}
          skeleton={<CardSkeleton cardCount={1} rowCount={3} />}
        />
      </WalletScreen>
    );
  }
  switch (query.data.blocker) {
    case 'deletion_has_balance':
      return <BalanceWarning />;
    case 'deletion_has_pending_items':
      return <PendingItemWarning />;
    case null:
      return <DeletionConfirmation retentionYears={supportQuery.data.recordRetentionYears} />;
  }
}
