import type { OperatorRole } from '@wallet/api/console';
import {
  Banknote,
  CirclePause,
  ClockAlert,
  FileWarning,
  IdCard,
  KeyRound,
  type LucideIcon,
  Scale,
  ScrollText,
  ShieldUser,
  Store,
  UserRoundX,
  UsersRound,
  Vault,
} from 'lucide-react';
import type { PagedSource } from '../api/paging.ts';
import { OPEN_DELETIONS } from '../features/deletions/index.ts';
import { OVERDUE_PAYMENTS, REFUSED_ATM_REPORTS } from '../features/overdue-payments/index.ts';
import { OPEN_DIFFERENCES } from '../features/reconciliation/index.ts';
import { BUSINESS_QUEUE, KYC_QUEUE, RECOVERY_QUEUE } from '../features/reviews/index.ts';
import { PATHS } from '../routes/paths.ts';

interface NavigationItem {
  page: Exclude<keyof typeof PATHS, 'activation' | 'atmImport'>;
  icon: LucideIcon;
  /** Its length is shown beside the link. */
  queue?: PagedSource<unknown>;
}

interface Section {
  name: 'reviews' | 'accounts' | 'payments' | 'money' | 'administration';
  items: [NavigationItem, ...NavigationItem[]];
}

export const SECTIONS: Record<OperatorRole, [Section, ...Section[]]> = {
  supportOperator: [
    {
      name: 'reviews',
      items: [
        { page: 'kycCases', icon: IdCard, queue: KYC_QUEUE },
        { page: 'recoveryCases', icon: KeyRound, queue: RECOVERY_QUEUE },
        { page: 'businessCases', icon: Store, queue: BUSINESS_QUEUE },
      ],
    },
    {
      name: 'accounts',
      items: [
        { page: 'users', icon: UsersRound },
        { page: 'deletions', icon: UserRoundX, queue: OPEN_DELETIONS },
      ],
    },
    {
      name: 'payments',
      items: [
        { page: 'overduePayments', icon: ClockAlert, queue: OVERDUE_PAYMENTS },
        { page: 'atmReports', icon: FileWarning, queue: REFUSED_ATM_REPORTS },
      ],
    },
  ],
  treasuryOperator: [
    {
      name: 'money',
      items: [
        { page: 'treasury', icon: Vault },
        { page: 'reconciliation', icon: Scale, queue: OPEN_DIFFERENCES },
        { page: 'pauses', icon: CirclePause },
      ],
    },
  ],
  administrator: [
    {
      name: 'administration',
      items: [
        { page: 'operators', icon: ShieldUser },
        { page: 'atms', icon: Banknote },
        { page: 'auditLog', icon: ScrollText },
      ],
    },
  ],
};

export function getHomePath(role: OperatorRole): string {
  return PATHS[SECTIONS[role][0].items[0].page];
}
