import type { ReactNode } from 'react';
import { Text } from './Text.tsx';

export function SectionLabel({ label }: { label: string }): ReactNode {
  return (
    <Text variant="caption" weight="semibold" color="textMuted" role="heading" style={{ paddingTop: 8 }}>
      {label}
    </Text>
  );
}
