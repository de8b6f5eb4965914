import type { DollarTransferType } from '@wallet/domain';
import { formatRecentTime } from '@wallet/presentation';
import Check from 'lucide-react-native/icons/check';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerClock } from '../../api/server-clock.ts';
import { useLanguage } from '../../i18n/language.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { Card } from '../../ui/Card.tsx';
import { Circle } from '../../ui/Circle.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import type { DisplayedTransaction } from '../payments/index.ts';

const ICON_SIZE = 32;

const STEP_ICONS = {
  completed: <IconCircle icon={Check} tone="success" size={ICON_SIZE} />,
  pending: <IconCircle icon={LoaderCircle} tone="warning" size={ICON_SIZE} />,
  failed: <IconCircle icon={X} tone="danger" size={ICON_SIZE} />,
  upcoming: <Circle color="surface" size={ICON_SIZE} />,
};

export type TransferOutcome = 'pending' | 'completed' | 'failed';

interface TransferTimelineProps {
  transaction: DisplayedTransaction;
  type: DollarTransferType;
  outcome: TransferOutcome;
}

/** The three steps of a bank transfer: the request, the bank's decision, and where the money ends up. */
export function TransferTimeline({ transaction, type, outcome }: TransferTimelineProps): ReactNode {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const language = useLanguage();
  const now = useServerClock().getNow();
  const isPending = outcome === 'pending';
  const decisionTime = formatRecentTime(new Date(transaction.updatedAt), now, language);
  const decisionDetail = transaction.failureReason ? describeCode(transaction.failureReason) : decisionTime;
  return (
    <Card variant="outlined" hasRows>
      <ListRow
        leading={STEP_ICONS.completed}
        title={t(`banks.transfer.${type}.requested`)}
        subtitle={formatRecentTime(new Date(transaction.createdAt), now, language)}
      />
      <ListRow
        leading={STEP_ICONS[outcome]}
        title={t(`banks.decisions.${outcome}`)}
        subtitle={isPending ? t('banks.usualDuration') : decisionDetail}
      />
      <ListRow
        leading={isPending ? STEP_ICONS.upcoming : STEP_ICONS.completed}
        title={t(`banks.transfer.${type}.${outcome === 'failed' ? 'returned' : 'arrived'}`)}
        subtitle={isPending ? t('banks.canLeave') : decisionTime}
      />
    </Card>
  );
}
