import { Anchor, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

export interface ParentPage {
  title: string;
  path: string;
}

interface PageProps {
  title: string;
  description?: ReactNode;
  parent?: ParentPage;
  badges?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function ParentLink({ title, path }: ParentPage): ReactNode {
  return (
    <Anchor component={Link} to={path} w="fit-content" ml={-4}>
      <Group component="span" gap={2}>
        <ChevronLeft size={16} />
        {title}
      </Group>
    </Anchor>
  );
}

export function usePageTitle(title: string): void {
  const { t } = useTranslation();
  useDocumentTitle(`${title} · ${t('consoleName')}`);
}

export function Page({ title, description, parent, badges, actions, children }: PageProps): ReactNode {
  // The title of a detail page is a person's name, which must stay out of the browser's history.
  usePageTitle(parent?.title ?? title);
  return (
    <Stack gap="lg">
      <Stack gap={6} mb={4}>
        {parent && <ParentLink {...parent} />}
        <Group justify="space-between" align="start" mih={36}>
          <Group gap="sm" flex="1 1 20rem">
            <Title>{title}</Title>
            {badges}
          </Group>
          <Group gap="xs">{actions}</Group>
        </Group>
        {description && (
          <Text c="dimmed" size="md" maw={820}>
            {description}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}
