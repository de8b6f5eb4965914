import type { FleetAtm } from '@wallet/api/console';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { ConfirmDialog, RequestDialog } from '../../forms/dialogs.tsx';
import { SecretDialog } from '../../ui/SecretDialog.tsx';

interface CredentialDialogProps {
  atm: FleetAtm;
  onClose: () => void;
}

export function IssueCredentialDialog({ atm, onClose }: CredentialDialogProps): ReactNode {
  const { t } = useTranslation('atms');
  const api = useApi();
  const [credential, setCredential] = useState<string | null>(null);
  const textOptions = { returnObjects: true, name: atm.name } as const;
  if (credential) {
    return <SecretDialog {...t('credential', textOptions)} secret={credential} onClose={onClose} />;
  }
  return (
    <RequestDialog
      texts={t(atm.hasCredential ? 'replacement' : 'issue', textOptions)}
      isDestructive={atm.hasCredential}
      sendRequest={() => api.issueAtmCredential(atm.id)}
      onSuccess={(result) => setCredential(result.credential)}
      onClose={onClose}
    />
  );
}

export function RevokeCredentialDialog({ atm, onClose }: CredentialDialogProps): ReactNode {
  const { t } = useTranslation('atms');
  const api = useApi();
  return (
    <ConfirmDialog
      texts={t('revocation', { returnObjects: true, name: atm.name })}
      isDestructive
      sendRequest={() => api.revokeAtmCredential(atm.id)}
      onClose={onClose}
    />
  );
}
