import { buildPaymentLink } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useUser } from '../../session/use-user.ts';
import { ShareButtons } from '../../ui/ShareButtons.tsx';
import { useWallet, WalletScreen } from '../wallet/index.ts';
import { CodeSkeleton } from './CodeLayout.tsx';
import { WalletCode } from './WalletCode.tsx';

export function InAppTab(): ReactNode {
  const { t } = useTranslation();
  const userQuery = useUser();
  const walletQuery = useWallet();
  const username = userQuery.data?.username;
  const { data: wallet } = walletQuery;
  if (!username || !wallet) {
    return (
      <WalletScreen>
        <QueryFallback query={username ? walletQuery : userQuery} skeleton={<CodeSkeleton />} />
      </WalletScreen>
    );
  }
  const address = wallet.lightningAddress;
  const sharedText = t('receive.shareMessage', { address, link: buildPaymentLink(username) });
  return (
    <WalletScreen footer={<ShareButtons text={address} sharedText={sharedText} />}>
      <WalletCode wallet={wallet} name={`@${username}`} />
    </WalletScreen>
  );
}
