import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Clock from 'lucide-react-native/icons/clock';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { Menu, MenuLink } from '../../ui/Menu.tsx';
import { Sheet } from '../../ui/Sheet.tsx';

/** Opens the personal wallet's flows with the business wallet. */
export function BusinessMenuScreen({ navigation, route: { params } }: ScreenProps<'BusinessMenu'>): ReactNode {
  const { t } = useTranslation();
  const { walletId } = params.business;
  return (
    <Sheet title={t('business.wallet')}>
      <Menu>
        <MenuLink
          icon={ArrowUpRight}
          label={t('send.title')}
          onPress={() => navigation.replace('SendRecipient', { walletId })}
        />
        <MenuLink
          icon={WalletIcon}
          label={t('business.transfer')}
          onPress={() => navigation.replace('OwnerTransfer', params)}
        />
        <MenuLink
          icon={ArrowLeftRight}
          label={t('convert.title')}
          onPress={() => navigation.replace('ConvertAmount', { walletId })}
        />
        <MenuLink
          icon={Plus}
          label={t('dollarTransfers.deposit.title')}
          onPress={() => navigation.replace('DollarMethod', { walletId, type: 'deposit' })}
        />
        <MenuLink
          icon={ArrowDownToLine}
          label={t('dollarTransfers.withdraw.title')}
          onPress={() => navigation.replace('DollarMethod', { walletId, type: 'withdraw' })}
        />
        <MenuLink
          icon={Landmark}
          label={t('banks.title')}
          onPress={() => navigation.replace('BankAccounts', { walletId })}
        />
        <MenuLink
          icon={Clock}
          label={t('business.history')}
          onPress={() => navigation.replace('WalletHistory', { walletId })}
        />
      </Menu>
    </Sheet>
  );
}
