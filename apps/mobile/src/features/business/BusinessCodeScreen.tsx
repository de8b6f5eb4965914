import { useMutation } from '@tanstack/react-query';
import type { BusinessSummary, Wallet } from '@wallet/api';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useDevice } from '../../device/device-services.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { Row } from '../../ui/layout.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { CodeSkeleton, WalletCode } from '../receive/index.ts';
import { useWallet, WalletScreen } from '../wallet/index.ts';
import { buildPosterHtml } from './build-poster-html.ts';

function PosterButtons({ business, wallet }: { business: BusinessSummary; wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const { documents } = useDevice();
  const exportMutation = useMutation({
    async mutationFn(action: 'print' | 'share') {
      const html = await buildPosterHtml(business.displayName, wallet, t);
      const fileName = t('business.poster.fileName', { username: business.username });
      await (action === 'print' ? documents.printPdf(html) : documents.sharePdf({ html, fileName }));
    },
  });
  const pendingAction = exportMutation.isPending ? exportMutation.variables : null;
  return (
    <>
      <ErrorMessage message={exportMutation.isError ? t('business.poster.failed') : null} isCentered />
      <Row gap={12}>
        <Button
          fillsWidth
          variant="secondary"
          icon={Printer}
          label={t('business.poster.print')}
          isBusy={pendingAction === 'print'}
          onPress={() => exportMutation.mutate('print')}
        />
        <Button
          fillsWidth
          icon={Share}
          label={t('business.poster.share')}
          isBusy={pendingAction === 'share'}
          onPress={() => exportMutation.mutate('share')}
        />
      </Row>
    </>
  );
}

/** The business's permanent QR code and Lightning address, which it can print or share as a counter poster. */
export function BusinessCodeScreen({ route }: ScreenProps<'BusinessCode'>): ReactNode {
  const { business } = route.params;
  const walletQuery = useWallet(business.walletId);
  const { data: wallet } = walletQuery;
  return (
    <WalletScreen footer={wallet && <PosterButtons business={business} wallet={wallet} />}>
      {wallet ? (
        <WalletCode wallet={wallet} name={business.displayName} />
      ) : (
        <QueryFallback query={walletQuery} skeleton={<CodeSkeleton />} />
      )}
    </WalletScreen>
  );
}
