import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from './Card.tsx';
import { IconCircle } from './IconCircle.tsx';
import { ListRow } from './ListRow.tsx';
import { TextButton } from './TextButton.tsx';

/** Replaces one section of a screen whose other sections have loaded. */
export function LoadFailureCard({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card variant="outlined" hasRows>
      <ListRow
        leading={<IconCircle icon={CircleAlert} tone="warning" />}
        title={t('common.loadFailed')}
        trailing={<TextButton label={t('common.retry')} onPress={onRetry} />}
        trailingLabel={t('common.retry')}
      />
    </Card>
  );
}
