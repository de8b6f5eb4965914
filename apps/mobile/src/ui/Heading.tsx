import type { ReactNode } from 'react';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';
import { useHasLargeText, useIsCompact } from './theme.ts';

/** The large title and one sentence that open a form. It is smaller where a field would lack room. */
export function Heading({ title, description }: { title: string; description: string }): ReactNode {
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const isDense = isCompact || hasLargeText;
  return (
    <Column gap={isDense ? 4 : 8} style={{ paddingVertical: isDense ? 4 : 12 }}>
      <Text variant={isDense ? 'subtitle' : 'title'} weight="bold" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{description}</Text>
    </Column>
  );
}
