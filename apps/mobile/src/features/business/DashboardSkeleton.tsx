import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout.tsx';
import { ListSkeleton, Skeleton } from '../../ui/Skeleton.tsx';

export function DashboardSkeleton(): ReactNode {
  return (
    <Column gap={16} style={{ paddingTop: 8 }}>
      <Row gap={8}>
        <Skeleton width={36} height={36} />
        <Skeleton width="50%" height={16} />
      </Row>
      <Skeleton width="100%" height={152} color="surface" />
      <Skeleton width="100%" height={176} color="surface" />
      <ListSkeleton rowCount={2} />
    </Column>
  );
}
