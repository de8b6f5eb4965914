import type { Invitation } from '@wallet/api/console';
import { formatDateTime } from '@wallet/presentation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHref } from 'react-router';
import { useLanguage } from '../../i18n/language.ts';
import { PATHS } from '../../routes/paths.ts';
import { SecretDialog } from '../../ui/SecretDialog.tsx';

export function InvitationDialog({ invitation, onClose }: { invitation: Invitation; onClose: () => void }): ReactNode {
  const { t } = useTranslation('operators');
  const expiry = formatDateTime(new Date(invitation.expiresAt), useLanguage());
  const activationPath = useHref({ pathname: PATHS.activation, hash: invitation.activationToken });
  return (
    <SecretDialog
      {...t('link', { returnObjects: true, name: invitation.operator.fullName, expiry })}
      secret={location.origin + activationPath}
      onClose={onClose}
    />
  );
}
