import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Card } from './Card.tsx';
import { IconCircle } from './IconCircle.tsx';
import { ListRow } from './ListRow.tsx';
import type { Tone } from './tokens.ts';

interface Fact {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description: string;
}

/** A card that explains a topic in a few short rows. */
export function FactList({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <Card variant="outlined" hasRows>
      {facts.map(({ icon, tone = 'primary', title, description }) => (
        <ListRow key={title} leading={<IconCircle icon={icon} tone={tone} />} title={title} subtitle={description} />
      ))}
    </Card>
  );
}
