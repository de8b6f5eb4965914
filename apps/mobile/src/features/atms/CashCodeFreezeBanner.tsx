import type { ReactNode } from 'react';
import { useBusiness } from '../../session/use-business.ts';
import { FrozenWalletBanner } from '../availability/index.ts';
import { useTransaction } from '../payments/index.ts';
import { useIsFrozen } from '../wallet/index.ts';

function SourceWalletBanner({
  cashCodeId,
  businessWalletId,
}: {
  cashCodeId: string;
  businessWalletId?: string;
}): ReactNode {
  // A withdrawal code has the id of its transaction.
  const { transaction } = useTransaction(cashCodeId);
  const walletId = transaction?.walletId === businessWalletId ? businessWalletId : undefined;
  return useIsFrozen(walletId) && <FrozenWalletBanner walletId={walletId} />;
}

/** Warns that the wallet of a withdrawal code is frozen, since the ATM would refuse the code. */
export function CashCodeFreezeBanner({ cashCodeId }: { cashCodeId: string }): ReactNode {
  const businessWalletId = useBusiness().data?.walletId;
  const hasFrozenWallet = [useIsFrozen(undefined), useIsFrozen(businessWalletId)].includes(true);
  return hasFrozenWallet && <SourceWalletBanner cashCodeId={cashCodeId} businessWalletId={businessWalletId} />;
}
