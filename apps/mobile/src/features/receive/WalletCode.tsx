import type { Wallet } from '@wallet/api';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { FooterNote } from '../../ui/messages.tsx';
import { useCopyText } from '../../ui/use-copy-text.ts';
import { PauseSummary, usePause } from '../availability/index.ts';
import { CodeLayout, CodeTitle, SHORT_CODE_QR_SIZE } from './CodeLayout.tsx';
import { InAppPaymentStatus } from './InAppPaymentStatus.tsx';
import { ReceiveAsRow } from './ReceiveAsRow.tsx';

/** Builds the content of a wallet's permanent QR code, which this app and external Lightning wallets can pay. */
export function buildWalletUri({ lnurl }: Wallet): string {
  return `lightning:${lnurl}`;
}

/** A wallet's permanent QR code and Lightning address. `name` is its username or its business's name. */
export function WalletCode({ wallet, name }: { wallet: Wallet; name: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isCopied, copyText } = useCopyText(wallet.lightningAddress);
  const lightningPause = usePause('lightning');
  const walletId = wallet.ownerType === 'business' ? wallet.id : undefined;
  return (
    <CodeLayout
      title={<CodeTitle text={name} />}
      description={t(lightningPause ? 'receive.appOnlyDescription' : 'receive.description')}
      qrValue={buildWalletUri(wallet)}
      qrLabel={t('receive.qrCode', { name })}
      maxQrSize={SHORT_CODE_QR_SIZE}
    >
      <PauseSummary features={['internal', 'lightning']} />
      <InAppPaymentStatus walletId={walletId} />
      <Card hasRows>
        <DetailRow
          label={t('receive.lightningAddress')}
          value={wallet.lightningAddress}
          icon={isCopied ? Check : Copy}
          onPress={copyText}
        />
        <ReceiveAsRow
          currency={wallet.receiveAs}
          onPress={() => navigation.navigate('ReceiveAsSetting', { walletId })}
        />
      </Card>
      <FooterNote message={walletId && t('receive.receiveAs.businessScope')} />
    </CodeLayout>
  );
}
