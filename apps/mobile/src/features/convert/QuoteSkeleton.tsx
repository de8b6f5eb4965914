import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';

function AmountCardSkeleton(): ReactNode {
  return (
    <Card style={styles.card}>
      <Column fillsWidth gap={12}>
        <Skeleton width="30%" height={12} />
        <Skeleton width="65%" height={32} />
        <Skeleton width="55%" height={12} />
      </Column>
      <Skeleton width={40} height={40} />
    </Card>
  );
}

function DetailRowSkeleton(): ReactNode {
  return (
    <Row justify="space-between" style={styles.row}>
      <Skeleton width={56} height={14} />
      <Skeleton width={120} height={14} />
    </Row>
  );
}

export function QuoteSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible aria-busy aria-label={t('common.loading')} gap={8}>
      <AmountCardSkeleton />
      <AmountCardSkeleton />
      <DetailRowSkeleton />
      <DetailRowSkeleton />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 20, paddingVertical: 20, flexDirection: 'row', alignItems: 'center' },
  row: { height: 36, paddingHorizontal: 4 },
});
