import { EmptyState } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconCircle } from './IconCircle.tsx';
import type { Tone } from './theme.ts';

interface StatusViewProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description: string;
  action?: ReactNode;
}

/** Fills a panel that has no content to show, and says what to do next. */
export function StatusView({ icon, tone, title, description, action }: StatusViewProps): ReactNode {
  return (
    <EmptyState
      role={tone === 'danger' ? 'alert' : 'status'}
      icon={<IconCircle icon={icon} tone={tone} size={56} />}
      title={title}
      description={description}
      px="lg"
      py={64}
    >
      {action && <EmptyState.Actions mt="xs">{action}</EmptyState.Actions>}
    </EmptyState>
  );
}
