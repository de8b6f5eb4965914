import { Group, Text } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { Check, Copy } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton.tsx';

const MAX_UNABBREVIATED_LENGTH = 18;

/** Shows both ends of a long identifier, with a button that copies all of it. */
export function Identifier({ value }: { value: string }): ReactNode {
  const { t } = useTranslation();
  const { copied, copy } = useClipboard();
  return (
    <Group component="span" display="inline-flex" gap={2} my={-2} wrap="nowrap">
      <Text span ff="monospace" size="xs" title={value}>
        {value.length > MAX_UNABBREVIATED_LENGTH ? `${value.slice(0, 8)}…${value.slice(-4)}` : value}
      </Text>
      <IconButton
        icon={copied ? Check : Copy}
        label={t(copied ? 'copied' : 'copy')}
        size={24}
        onClick={() => copy(value)}
      />
    </Group>
  );
}
