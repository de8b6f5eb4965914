import { Alert, Group, Text } from '@mantine/core';
import { CircleAlert, CircleCheck, Info, type LucideIcon, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from './theme.ts';

const ICONS: Record<Tone, LucideIcon> = {
  primary: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({ tone, title, action, children }: NoticeProps): ReactNode {
  const Icon = ICONS[tone];
  return (
    <Alert
      variant="light"
      color={tone}
      radius={12}
      py="sm"
      icon={<Icon size={18} />}
      role={tone === 'danger' ? 'alert' : 'status'}
      styles={{ icon: { marginInlineEnd: 10, marginTop: 0 }, message: { overflow: 'visible' }, body: { minWidth: 0 } }}
    >
      <Group justify="space-between" gap="sm">
        <Text component="div" flex="1 1 16rem" miw={0}>
          {title && (
            <Text fw={600} c={tone} mb={2}>
              {title}
            </Text>
          )}
          {children}
        </Text>
        {action}
      </Group>
    </Alert>
  );
}
