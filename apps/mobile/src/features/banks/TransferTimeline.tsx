import type { DollarTransferType } from '@wallet/domain';
import { formatRecentTime } from '@wallet/presentation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerClock } from '../../api/server-clock.ts';
import { useLanguage } from '../../i18n/language.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { Timeline, type TimelineStep } from '../../ui/Timeline.tsx';
import type { DisplayedTransaction } from '../payments/index.ts';

interface TransferTimelineProps {
  transaction: DisplayedTransaction;
  type: DollarTransferType;
  outcome: 'pending' | 'completed' | 'failed';
  /** Starts at the bank's decision. */
  omitsRequest: boolean;
}

/** The three steps of a bank transfer: the request, the bank's decision, and where the money ends up. */
export function TransferTimeline({ transaction, type, outcome, omitsRequest }: TransferTimelineProps): ReactNode {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const language = useLanguage();
  const now = useServerClock().getNow();
  const isPending = outcome === 'pending';
  const decisionTime = formatRecentTime(new Date(transaction.updatedAt), now, language);
  const decisionDetail = transaction.failureReason ? describeCode(transaction.failureReason) : decisionTime;
  const steps: TimelineStep[] = [
    {
      status: 'completed',
      title: t(`banks.transfer.${type}.requested`),
      description: formatRecentTime(new Date(transaction.createdAt), now, language),
    },
    {
      status: outcome,
      title: t(`banks.decisions.${outcome}`),
      description: isPending ? t('banks.usualDuration') : decisionDetail,
    },
    {
      status: isPending ? 'upcoming' : 'completed',
      title: t(`banks.transfer.${type}.${outcome === 'failed' ? 'returned' : 'arrived'}`),
      description: isPending ? t('banks.canLeave') : decisionTime,
    },
  ];
  return <Timeline steps={omitsRequest ? steps.slice(1) : steps} />;
}
