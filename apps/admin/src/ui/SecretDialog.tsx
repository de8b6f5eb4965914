import { Button, Code, Stack } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { Check, Copy } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasSession } from '../session/SessionProvider.tsx';
import { Dialog, DialogActions } from './Dialog.tsx';
import { Notice } from './Notice.tsx';

interface SecretDialogProps {
  title: string;
  description: string;
  secret: string;
  onClose: () => void;
}

/** Shows a value that the server returns only once. Only its buttons close it. */
export function SecretDialog({ title, description, secret, onClose }: SecretDialogProps): ReactNode {
  const { t } = useTranslation();
  const { copied, copy } = useClipboard();
  const hasSession = useHasSession();
  return (
    <Dialog title={title} description={description} isDismissible={false} onClose={onClose}>
      <Stack>
        <Code p="md" fz="sm" bdrs="md" style={{ overflowWrap: 'anywhere', userSelect: 'all' }}>
          {hasSession && secret}
        </Code>
        <Notice tone="warning">{t('shownOnce')}</Notice>
        <DialogActions>
          <Button variant="default" onClick={onClose}>
            {t('done')}
          </Button>
          <Button
            data-autofocus
            leftSection={copied ? <Check size={16} /> : <Copy size={16} />}
            onClick={() => copy(secret)}
          >
            {t(copied ? 'copied' : 'copy')}
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
