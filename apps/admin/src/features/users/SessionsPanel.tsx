import { Button, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { UserDetails } from '@wallet/api/console';
import { LogOut, Smartphone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { ReasonDialog } from '../../forms/dialogs.tsx';
import { TextCell } from '../../ui/cells.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { RelativeTime } from '../../ui/time.tsx';

export function SessionsPanel({ user }: { user: UserDetails }): ReactNode {
  const { t } = useTranslation('users');
  const api = useApi();
  const [isRevoking, revokeDialog] = useDisclosure();
  return (
    <Panel title={t('sessions.title')}>
      <Stack>
        {user.sessions.map(({ id, deviceName, lastUnlockedAt, createdAt }) => (
          <TextCell
            key={id}
            icon={<IconCircle icon={Smartphone} tone={lastUnlockedAt ? 'neutral' : 'warning'} />}
            title={deviceName ?? t('sessions.unnamedDevice')}
            caption={
              <>
                {t(lastUnlockedAt ? 'sessions.unlocked' : 'sessions.codeOnly')}{' '}
                <RelativeTime value={lastUnlockedAt ?? createdAt} />
              </>
            }
          />
        ))}
        {user.sessions.length === 0 && <Text c="dimmed">{t('sessions.empty')}</Text>}
        {/* Also without a session, because it cancels a recovery from another number. */}
        <Button variant="default" leftSection={<LogOut size={15} />} onClick={revokeDialog.open}>
          {t('revocation.submit')}
        </Button>
      </Stack>
      {isRevoking && (
        <ReasonDialog
          texts={t('revocation', { returnObjects: true, username: user.username })}
          isDestructive
          sendRequest={(request) => api.revokeUserSessions(user.id, request)}
          onClose={revokeDialog.close}
        />
      )}
    </Panel>
  );
}
