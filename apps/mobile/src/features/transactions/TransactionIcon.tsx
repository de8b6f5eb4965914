import type { Rail } from '@wallet/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import Link from 'lucide-react-native/icons/link';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/Avatar.tsx';
import { IconCircle, type IconCircleProps } from '../../ui/IconCircle.tsx';
import type { DisplayedTransaction } from '../payments/index.ts';
import { isRefund } from './describe-transaction.ts';

const RAIL_ICONS: Record<Exclude<Rail, 'internal'>, IconCircleProps> = {
  lightning: { icon: Zap, tone: 'warning' },
  onchain: { icon: Link, tone: 'warning' },
  bank: { icon: Landmark },
  atm: { icon: Banknote },
};

export function TransactionIcon({
  transaction,
  size,
}: {
  transaction: DisplayedTransaction;
  size?: number;
}): ReactNode {
  if (transaction.type === 'convert') {
    return <IconCircle icon={ArrowLeftRight} size={size} />;
  }
  if (transaction.type === 'tax') {
    return <IconCircle icon={Landmark} tone="primary" size={size} />;
  }
  if (isRefund(transaction)) {
    return <IconCircle icon={Undo2} size={size} />;
  }
  if (transaction.rail === 'internal') {
    return <Avatar name={transaction.counterparty} isBusiness={transaction.isCounterpartyBusiness} size={size} />;
  }
  return <IconCircle {...RAIL_ICONS[transaction.rail]} size={size} />;
}
