import { ActionIcon, Tooltip } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  size?: number;
  onClick: () => void;
}

export function IconButton({ icon: Icon, label, size = 32, onClick }: IconButtonProps): ReactNode {
  return (
    <Tooltip label={label}>
      <ActionIcon aria-label={label} size={size} onClick={onClick}>
        <Icon size={size / 4 + 8} />
      </ActionIcon>
    </Tooltip>
  );
}
