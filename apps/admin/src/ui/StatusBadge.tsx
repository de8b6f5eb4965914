import { Badge } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from './theme.ts';

interface StatusBadgeProps {
  tone: Tone;
  icon?: LucideIcon;
  children: ReactNode;
}

export function StatusBadge({ tone, icon: Icon, children }: StatusBadgeProps): ReactNode {
  return (
    <Badge
      component="span"
      variant="light"
      color={tone}
      leftSection={Icon && <Icon size={13} />}
      h={24}
      miw="max-content"
      px={9}
      fz={12.5}
      tt="none"
      lts={0}
      style={{ verticalAlign: 'middle' }}
    >
      {children}
    </Badge>
  );
}
