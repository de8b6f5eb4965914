import { buildPaymentLink } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useUser } from '../../session/use-user.ts';
import { Column } from '../../ui/layout.tsx';
import { QrCode } from '../../ui/QrCode.tsx';
import { ShareButtons } from '../../ui/ShareButtons.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { InAppPaymentStatus } from './InAppPaymentStatus.tsx';

export function ReceiveScreen(): ReactNode {
  const { t } = useTranslation();
  const userQuery = useUser();
  const username = userQuery.data?.username;
  if (!username) {
    return (
      <WalletScreen>
        <QueryFallback query={userQuery} skeleton={<SummarySkeleton />} />
      </WalletScreen>
    );
  }
  return (
    <WalletScreen footer={<ShareButtons text={`@${username}`} />}>
      <Column fillsHeight justify="center" gap={16} style={{ paddingBottom: 16 }}>
        <Column>
          <Text variant="title" align="center" shrinksToFit>
            @{username}
          </Text>
          <Text color="textMuted" align="center">
            {t('receive.description')}
          </Text>
        </Column>
        <QrCode value={buildPaymentLink(username)} label={t('receive.qrCode', { username })} />
        <InAppPaymentStatus />
      </Column>
    </WalletScreen>
  );
}
