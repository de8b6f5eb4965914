import { Box, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { PATHS } from '../routes/paths.ts';
import { useOperator } from '../session/SessionProvider.tsx';
import { RingPattern } from '../ui/artwork.tsx';
import { Brand } from '../ui/Brand.tsx';
import { AccountMenu } from './AccountMenu.tsx';
import classes from './ConsoleLayout.module.css';
import { SECTIONS } from './sections.tsx';

interface SidebarProps {
  onNavigate: () => void;
  onChangePassword: () => void;
}

export function Sidebar({ onNavigate, onChangePassword }: SidebarProps): ReactNode {
  const { t } = useTranslation('navigation');
  return (
    <>
      <RingPattern className={classes.rings} />
      <Box px={22} pt={36} pb={8} visibleFrom="sm">
        <Brand />
      </Box>
      <Stack flex={1} gap={22} px="sm" py="lg" style={{ overflowY: 'auto' }}>
        {SECTIONS[useOperator().role].map(({ name, items }) => (
          <Stack key={name} gap={2}>
            <Text fz={12} fw={600} c="var(--color-onGradientMuted)" opacity={0.8} px="sm" mb={4}>
              {t(`sections.${name}`)}
            </Text>
            {items.map(({ page, icon: Icon, count }) => (
              <NavLink key={page} to={PATHS[page]} className={classes.link} onClick={onNavigate}>
                <Icon size={18} />
                {t(`pages.${page}`)} {count}
              </NavLink>
            ))}
          </Stack>
        ))}
      </Stack>
      <AccountMenu onChangePassword={onChangePassword} />
    </>
  );
}
