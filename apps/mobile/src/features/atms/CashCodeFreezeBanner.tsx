import type { ReactNode } from 'react';
import { useBusiness } from '../../session/use-business.ts';
import { FrozenWalletBanner } from '../availability/index.ts';
import { useTransaction } from '../payments/index.ts';
import { useIsFrozen, useWalletSelector } from '../wallet/index.ts';

function SourceWalletBanner({ cashCodeId }: { cashCodeId: string }): ReactNode {
  // A code has the id of its transaction.
  const { transaction } = useTransaction(cashCodeId);
  const { walletId } = useWalletSelector(transaction?.walletId);
  return useIsFrozen(walletId) && <FrozenWalletBanner walletId={walletId} />;
}

/** Warns that the wallet of a withdrawal code is frozen, since the ATM would reject the code. */
export function CashCodeFreezeBanner({ cashCodeId }: { cashCodeId: string }): ReactNode {
  const isPersonalWalletFrozen = useIsFrozen(undefined);
  const isBusinessWalletFrozen = useIsFrozen(useBusiness().data?.walletId);
  // Without a frozen wallet, there is no need to poll the code's transaction.
  return (isPersonalWalletFrozen || isBusinessWalletFrozen) && <SourceWalletBanner cashCodeId={cashCodeId} />;
}
