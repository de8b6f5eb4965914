import type { ReactNode } from 'react';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';

/** The large title and one sentence that open a form. */
export function Heading({ title, description }: { title: string; description: string }): ReactNode {
  return (
    <Column gap={8} style={{ paddingVertical: 12 }}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{description}</Text>
    </Column>
  );
}
