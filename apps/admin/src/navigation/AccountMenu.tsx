import { Avatar, Box, Menu, Text, UnstyledButton, useMantineColorScheme } from '@mantine/core';
import { ChevronsUpDown, KeyRound, Languages, LogOut, Monitor, Moon, Sun } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../features/sign-in/index.ts';
import { chooseLanguage, LANGUAGE_NAMES, useOtherLanguage } from '../i18n/language.ts';
import { useOperator } from '../session/SessionProvider.tsx';
import classes from './ConsoleLayout.module.css';

const COLOR_SCHEMES = [
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
  { value: 'auto', icon: Monitor },
] as const;

export function AccountMenu({ onChangePassword }: { onChangePassword: () => void }): ReactNode {
  const { t } = useTranslation(['navigation', 'common']);
  const { fullName, email, role } = useOperator();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const otherLanguage = useOtherLanguage();
  const signOut = useSignOut();

  return (
    <Menu position="top" width="target">
      <Menu.Target>
        <UnstyledButton className={classes.account}>
          <Avatar
            aria-hidden
            name={fullName}
            size={36}
            styles={{ placeholder: { background: 'var(--color-gradientSurface)', color: 'inherit' } }}
          />
          <Box flex={1} miw={0}>
            <Text fw={600} truncate>
              {fullName}
            </Text>
            <Text size="xs" c="var(--color-onGradientMuted)">
              {t(`common:roles.${role}`)}
            </Text>
          </Box>
          <ChevronsUpDown size={16} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{email}</Menu.Label>
        {COLOR_SCHEMES.filter(({ value }) => value !== colorScheme).map(({ value, icon: Icon }) => (
          <Menu.Item key={value} leftSection={<Icon size={16} />} onClick={() => setColorScheme(value)}>
            {t(`colorSchemes.${value}`)}
          </Menu.Item>
        ))}
        <Menu.Item
          lang={otherLanguage}
          leftSection={<Languages size={16} />}
          onClick={() => chooseLanguage(otherLanguage)}
        >
          {LANGUAGE_NAMES[otherLanguage]}
        </Menu.Item>
        <Menu.Divider />
        <Menu.Item leftSection={<KeyRound size={16} />} onClick={onChangePassword}>
          {t('changePassword')}
        </Menu.Item>
        <Menu.Item leftSection={<LogOut size={16} />} onClick={signOut}>
          {t('signOut')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
