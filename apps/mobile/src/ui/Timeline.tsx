import Check from 'lucide-react-native/icons/check';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Card } from './Card.tsx';
import { Circle } from './Circle.tsx';
import { IconCircle } from './IconCircle.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { useIsCompact } from './theme.ts';
import { SIZES } from './tokens.ts';

const ICON_SIZE = 32;

const STEP_ICONS = {
  completed: <IconCircle icon={Check} tone="success" size={ICON_SIZE} />,
  pending: <IconCircle icon={LoaderCircle} tone="warning" size={ICON_SIZE} />,
  failed: <IconCircle icon={X} tone="danger" size={ICON_SIZE} />,
  upcoming: <Circle color="surface" size={ICON_SIZE} />,
};

export interface TimelineStep {
  status: keyof typeof STEP_ICONS;
  title: string;
  description: string;
}

/** A card with the steps of a process that the user waits for. */
export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  const rowStyle = useIsCompact() ? { paddingVertical: 6 } : { minHeight: SIZES.rowHeight, paddingVertical: 8 };
  return (
    <Card variant="outlined" hasRows>
      {steps.map(({ status, title, description }) => (
        <Row key={title} accessible gap={12} style={rowStyle}>
          {STEP_ICONS[status]}
          <Column fillsWidth>
            <Text weight="semibold" color={status === 'upcoming' ? 'textMuted' : 'text'}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
