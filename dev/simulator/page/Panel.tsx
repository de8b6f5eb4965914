import { Card, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface PanelProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function Panel({ title, description, children }: PanelProps): ReactNode {
  return (
    <Card component="section" aria-label={title} withBorder radius="lg" padding="lg">
      <Title order={3} size="h5">
        {title}
      </Title>
      <Text c="dimmed" size="sm" mb="md">
        {description}
      </Text>
      <Stack gap="sm">{children}</Stack>
    </Card>
  );
}
