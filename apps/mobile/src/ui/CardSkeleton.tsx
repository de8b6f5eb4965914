import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from './Card.tsx';
import { Column, Row } from './layout.tsx';
import { Skeleton } from './Skeleton.tsx';
import { SIZES } from './tokens.ts';

interface CardSkeletonProps {
  cardCount: number;
  /** The number of `ListRow`s in each card. */
  rowCount?: number;
}

/** The skeleton of outlined cards, such as a `FactList`. */
export function CardSkeleton({ cardCount, rowCount = 1 }: CardSkeletonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible aria-busy aria-label={t('common.loading')} gap={12}>
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex} variant="outlined" hasRows>
          {Array.from({ length: rowCount }, (_, rowIndex) => (
            <Row key={rowIndex} gap={12} style={{ height: SIZES.rowHeight }}>
              <Skeleton width={SIZES.avatar} height={SIZES.avatar} />
              <Column fillsWidth gap={8}>
                <Skeleton width="45%" height={14} />
                <Skeleton width="75%" height={10} />
              </Column>
            </Row>
          ))}
        </Card>
      ))}
    </Column>
  );
}
