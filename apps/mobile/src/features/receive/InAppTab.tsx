import { buildPaymentLink } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useUser } from '../../session/use-user.ts';
import { ShareButtons } from '../../ui/ShareButtons.tsx';
import { Text } from '../../ui/Text.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { CodeLayout, CodeSkeleton } from './CodeLayout.tsx';
import { InAppPaymentStatus } from './InAppPaymentStatus.tsx';

export function InAppTab(): ReactNode {
  const { t } = useTranslation();
  const userQuery = useUser();
  const username = userQuery.data?.username;
  if (!username) {
    return (
      <WalletScreen>
        <QueryFallback query={userQuery} skeleton={<CodeSkeleton />} />
      </WalletScreen>
    );
  }
  const link = buildPaymentLink(username);
  return (
    <WalletScreen
      footer={<ShareButtons text={`@${username}`} sharedText={t('receive.shareMessage', { username, link })} />}
    >
      <CodeLayout
        title={
          <Text variant="title" align="center" shrinksToFit>
            @{username}
          </Text>
        }
        description={t('receive.description')}
        qrValue={link}
        qrLabel={t('receive.qrCode', { username })}
      >
        <InAppPaymentStatus />
      </CodeLayout>
    </WalletScreen>
  );
}
