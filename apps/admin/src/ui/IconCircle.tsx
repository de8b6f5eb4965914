import { ThemeIcon } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from './theme.ts';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon: Icon, tone = 'primary', size = 36 }: IconCircleProps): ReactNode {
  return (
    <ThemeIcon variant="light" color={tone} size={size} radius="xl">
      <Icon size={Math.round(size * 0.46)} />
    </ThemeIcon>
  );
}
