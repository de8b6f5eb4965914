import type { ReactNode } from 'react';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';
import { useIsCompact } from './theme.ts';

/** The large title and one sentence that open a form. A short phone gets a smaller title, to leave room for a field. */
export function Heading({ title, description }: { title: string; description: string }): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Column gap={isCompact ? 4 : 8} style={{ paddingVertical: isCompact ? 4 : 12 }}>
      <Text variant={isCompact ? 'subtitle' : 'title'} weight="bold" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{description}</Text>
    </Column>
  );
}
