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
import type { ReactNode } from 'react';
import { OVERDUE_PAYMENTS, REFUSED_ATM_REPORTS } from '../features/overdue-payments/index.ts';
import { BUSINESS_QUEUE, KYC_QUEUE, RECOVERY_QUEUE } from '../features/reviews/index.ts';
import { PATHS } from '../routes/paths.ts';
import { DeletionCount, QueueCount, ReconciliationCount } from './queue-counts.tsx';

interface NavigationItem {
  page: Exclude<keyof typeof PATHS, 'activation' | 'atmImport'>;
  icon: LucideIcon;
  /** The number of items that await an operator on the page. */
  count?: ReactNode;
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
        { page: 'kycCases', icon: IdCard, count: <QueueCount queue={KYC_QUEUE} /> },
        { page: 'recoveryCases', icon: KeyRound, count: <QueueCount queue={RECOVERY_QUEUE} /> },
        { page: 'businessCases', icon: Store, count: <QueueCount queue={BUSINESS_QUEUE} /> },
      ],
    },
    {
      name: 'accounts',
      items: [
        { page: 'users', icon: UsersRound },
        { page: 'deletions', icon: UserRoundX, count: <DeletionCount /> },
      ],
    },
    {
      name: 'payments',
      items: [
        { page: 'overduePayments', icon: ClockAlert, count: <QueueCount queue={OVERDUE_PAYMENTS} /> },
        { page: 'atmReports', icon: FileWarning, count: <QueueCount queue={REFUSED_ATM_REPORTS} /> },
      ],
    },
  ],
  treasuryOperator: [
    {
      name: 'money',
      items: [
        { page: 'treasury', icon: Vault },
        { page: 'reconciliation', icon: Scale, count: <ReconciliationCount /> },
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
