import type { KycStatus } from '@wallet/domain';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { Tone } from '../../ui/tokens.ts';

interface KycAppearance {
  icon: LucideIcon;
  tone: Tone;
  reviewStatus: Exclude<KycStatus, 'none'>;
}

const PENDING: KycAppearance = { icon: Hourglass, tone: 'warning', reviewStatus: 'pending' };

export const KYC_APPEARANCES: Record<KycStatus, KycAppearance> = {
  none: PENDING,
  pending: PENDING,
  approved: { icon: BadgeCheck, tone: 'success', reviewStatus: 'approved' },
  rejected: { icon: CircleAlert, tone: 'danger', reviewStatus: 'rejected' },
};
