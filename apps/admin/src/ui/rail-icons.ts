import type { PausableFeature } from '@wallet/domain';
import {
  ArrowLeftRight,
  Banknote,
  Bitcoin,
  Landmark,
  type LucideIcon,
  ReceiptText,
  Smartphone,
  Zap,
} from 'lucide-react';

export const RAIL_ICONS: Record<PausableFeature, LucideIcon> = {
  internal: Smartphone,
  lightning: Zap,
  onchain: Bitcoin,
  bank: Landmark,
  atm: Banknote,
  tax: ReceiptText,
  conversion: ArrowLeftRight,
};
