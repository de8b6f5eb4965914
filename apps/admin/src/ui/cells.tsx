import { Avatar, Box, Group, Text } from '@mantine/core';
import { UserRound } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from './theme.ts';

const AVATAR_TONES: Tone[] = ['primary', 'success', 'warning'];

interface TextCellProps {
  title: ReactNode;
  caption?: ReactNode;
  icon?: ReactNode;
  /** Limits the caption to one line. Use it only where the whole text is one click away. */
  isTruncated?: boolean;
}

/** A line of text above a muted caption. With an icon it identifies its row, so it is emphasized. */
export function TextCell({ title, caption, icon, isTruncated }: TextCellProps): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap" miw={0}>
      {icon}
      <Box flex={1} miw={0}>
        <Text fw={icon ? 600 : undefined}>{title}</Text>
        {caption && (
          <Text c="dimmed" size="xs" truncate={isTruncated}>
            {caption}
          </Text>
        )}
      </Box>
    </Group>
  );
}

export function PersonAvatar({ name }: { name: string | null }): ReactNode {
  return name ? (
    <Avatar aria-hidden name={name} color="initials" allowedInitialsColors={AVATAR_TONES} size={36} />
  ) : (
    <Avatar aria-hidden color="neutral" size={36}>
      <UserRound size={17} />
    </Avatar>
  );
}

interface PersonCellProps {
  name: string | null;
  /** Replaces a null `name`. */
  fallbackName?: string;
  caption?: ReactNode;
}

export function PersonCell({ name, fallbackName, caption }: PersonCellProps): ReactNode {
  return <TextCell icon={<PersonAvatar name={name} />} title={name ?? fallbackName} caption={caption} />;
}

export function MissingValue(): ReactNode {
  return (
    <Text span c="dimmed">
      —
    </Text>
  );
}
