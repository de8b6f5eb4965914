import type { ReactNode } from 'react';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';

/** The title of a list, with an optional action as `children`. */
export function SectionHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Row gap={12} style={{ minHeight: 40 }}>
      <Text variant="heading" role="heading" style={{ flex: 1 }}>
        {title}
      </Text>
      {children}
    </Row>
  );
}
