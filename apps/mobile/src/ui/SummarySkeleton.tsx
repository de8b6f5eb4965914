import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from './layout.tsx';
import { Skeleton } from './Skeleton.tsx';
import { SIZES } from './tokens.ts';

/** The skeleton of an `AmountSummary` above a card of details. */
export function SummarySkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible aria-busy aria-label={t('common.loading')} align="center" gap={16} style={{ paddingTop: 20 }}>
      <Skeleton width={SIZES.avatar} height={SIZES.avatar} />
      <Skeleton width={180} height={40} />
      <Skeleton width={100} height={14} />
      <Skeleton width="100%" height={220} color="surface" />
    </Column>
  );
}
