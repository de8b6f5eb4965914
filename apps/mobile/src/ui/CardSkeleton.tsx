import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from './Card.tsx';
import { Column } from './layout.tsx';
import { RowSkeleton } from './Skeleton.tsx';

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
            <RowSkeleton key={rowIndex} />
          ))}
        </Card>
      ))}
    </Column>
  );
}
