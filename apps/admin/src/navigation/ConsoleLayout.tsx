import { AppShell, Box, Burger, Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration, useLocation } from 'react-router';
import { PasswordDialog, useSessionRenewal } from '../features/sign-in/index.ts';
import { Brand } from '../ui/Brand.tsx';
import classes from './ConsoleLayout.module.css';
import { Sidebar } from './Sidebar.tsx';

export function ConsoleLayout(): ReactNode {
  const { t } = useTranslation('navigation');
  const { pathname } = useLocation();
  const [isMenuOpen, menu] = useDisclosure();
  const [isChangingPassword, passwordDialog] = useDisclosure();
  const mainRef = useRef<HTMLElement>(null);
  useSessionRenewal();

  return (
    <AppShell
      withBorder={false}
      header={{ height: { base: 60, sm: 0 } }}
      navbar={{ width: 256, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 20, lg: 36 }}
    >
      <Button className={classes.skipButton} onClick={() => mainRef.current?.focus()}>
        {t('skipToContent')}
      </Button>
      <AppShell.Header className={classes.bar} hiddenFrom="sm">
        <Group h="100%" px="md">
          <Burger opened={isMenuOpen} onClick={menu.toggle} aria-label={t('menu')} color="white" size="sm" />
          <Brand />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar className={classes.bar}>
        <Sidebar onNavigate={menu.close} onChangePassword={passwordDialog.open} />
      </AppShell.Navbar>
      <AppShell.Main ref={mainRef} className={classes.main} tabIndex={-1}>
        {/* The key discards a page's state when only the id in its address changes. */}
        <Box key={pathname} maw={1280} mx="auto">
          <Outlet />
        </Box>
      </AppShell.Main>
      {isChangingPassword && <PasswordDialog onClose={passwordDialog.close} />}
      <ScrollRestoration />
    </AppShell>
  );
}
