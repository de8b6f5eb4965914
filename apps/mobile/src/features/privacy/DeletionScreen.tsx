import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useApi } from '../../api/use-api.ts';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { useSupportInfo } from '../support/index.ts';
import { buildLedgerKey, WalletScreen } from '../wallet/index.ts';
import { DeletionConfirmation } from './DeletionConfirmation.tsx';
import { BalanceWarning, PendingItemWarning } from './DeletionWarnings.tsx';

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
        <QueryFallback query={query.data ? supportQuery : query} skeleton={<SummarySkeleton />} />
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
