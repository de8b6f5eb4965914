import { Box, Button, Stack, Text, Title } from '@mantine/core';
import { Languages } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage, LANGUAGE_NAMES, useOtherLanguage } from '../../i18n/language.ts';
import { Logo, RingPattern } from '../../ui/artwork.tsx';
import { usePageTitle } from '../../ui/Page.tsx';
import classes from './AccessLayout.module.css';

interface AccessLayoutProps {
  title: string;
  description?: string;
  children: ReactNode;
}

/** The frame of the pages that need no session. */
export function AccessLayout({ title, description, children }: AccessLayoutProps): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const otherLanguage = useOtherLanguage();
  usePageTitle(title);
  return (
    <div className={classes.layout}>
      <Box component="aside" className={classes.banner} visibleFrom="md">
        <RingPattern className={classes.rings} />
        <Text size="lg" fw={700} lts="-0.02em">
          {t('common:productName')}
        </Text>
        <div className={classes.logo}>
          <Logo size={96} />
        </div>
        <div>
          <Text fz={36} fw={700} lh={1.2} lts="-0.03em">
            {t('common:consoleName')}
          </Text>
          <Text size="md" c="var(--color-onGradientMuted)" mt={8} maw={420}>
            {t('tagline')}
          </Text>
        </div>
      </Box>
      <Stack component="main" flex={1} p={32} gap={0} miw={0}>
        <Button
          variant="subtle"
          color="neutral"
          ml="auto"
          lang={otherLanguage}
          leftSection={<Languages size={16} />}
          onClick={() => chooseLanguage(otherLanguage)}
        >
          {LANGUAGE_NAMES[otherLanguage]}
        </Button>
        <Box w="100%" maw={420} m="auto" pb={36}>
          <Title>{title}</Title>
          <Text size="md" c="dimmed" mt={6} mb={28}>
            {description}
          </Text>
          {children}
        </Box>
      </Stack>
    </div>
  );
}
