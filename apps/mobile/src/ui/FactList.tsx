import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Card } from './Card.tsx';
import { IconCircle } from './IconCircle.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { SIZES, type Tone } from './tokens.ts';

interface Fact {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description: string;
}

/** A card that explains a topic in a few short rows. */
export function FactList({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <Card variant="outlined" style={{ gap: 20 }}>
      {facts.map(({ icon, tone = 'primary', title, description }) => (
        <Row key={title} accessible align="flex-start" gap={12}>
          <IconCircle icon={icon} tone={tone} />
          <Column fillsWidth justify="center" style={{ minHeight: SIZES.avatar }}>
            <Text weight="semibold">{title}</Text>
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
