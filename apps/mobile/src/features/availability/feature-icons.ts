import type { PausableFeature } from '@wallet/domain';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import AtSign from 'lucide-react-native/icons/at-sign';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import Link from 'lucide-react-native/icons/link';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Zap from 'lucide-react-native/icons/zap';

export const FEATURE_ICONS: Record<PausableFeature, LucideIcon> = {
  internal: AtSign,
  lightning: Zap,
  onchain: Link,
  bank: Landmark,
  atm: Banknote,
  tax: ReceiptText,
  conversion: ArrowLeftRight,
};
