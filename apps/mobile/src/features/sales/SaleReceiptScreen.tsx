import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ReceiptDetails, ShareReceiptButton } from '../receipts/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { buildSaleReceipt } from './describe-sale.ts';

export function SaleReceiptScreen({ route }: ScreenProps<'SaleReceipt'>): ReactNode {
  const { t } = useTranslation();
  const receipt = buildSaleReceipt(route.params, t, useLanguage());
  return (
    <WalletScreen footer={<ShareReceiptButton receipt={receipt} />}>
      <ReceiptDetails receipt={receipt} icon={<IconCircle icon={Store} tone="success" size={56} />} />
    </WalletScreen>
  );
}
