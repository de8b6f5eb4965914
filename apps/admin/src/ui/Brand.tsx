import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo } from './artwork.tsx';

/** For a gradient background. */
export function Brand(): ReactNode {
  const { t } = useTranslation();
  return (
    <Group gap={10} wrap="nowrap">
      <Logo size={28} />
      <div>
        <Text fw={700} lh={1.3}>
          {t('productName')}
        </Text>
        <Text size="xs" lh={1.3} c="var(--color-onGradientMuted)">
          {t('consoleName')}
        </Text>
      </div>
    </Group>
  );
}
