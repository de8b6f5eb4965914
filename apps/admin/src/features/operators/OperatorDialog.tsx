import { TextInput } from '@mantine/core';
import { type Invitation, type Operator, operatorRequestSchema, roleChangeSchema } from '@wallet/api/console';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { closeWithSuccess, ConfirmDialog, FormDialog, RequestDialog } from '../../forms/dialogs.tsx';
import { useRequestForm } from '../../forms/use-request-form.ts';
import { RoleField } from './RoleField.tsx';

export type OperatorAction =
  | { type: 'invitation' }
  | { type: 'confirmation' | 'roleChange' | 'reset' | 'renewal' | 'deactivation'; operator: Operator };

interface DialogCallbacks {
  onInvitation: (invitation: Invitation) => void;
  onClose: () => void;
}

function NewOperatorDialog({ onInvitation, onClose }: DialogCallbacks): ReactNode {
  const { t } = useTranslation(['operators', 'common']);
  const { form, submission } = useRequestForm({
    initialValues: { fullName: '', email: '', role: 'supportOperator' },
    schema: operatorRequestSchema,
    sendRequest: useApi().inviteOperator,
    errorFields: { operator_email_taken: 'email' },
    onSuccess: onInvitation,
  });
  return (
    <FormDialog texts={t('invitation', { returnObjects: true })} submission={submission} onClose={onClose}>
      <TextInput
        label={t('common:email')}
        type="email"
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('email')}
      />
      <TextInput label={t('common:fullName')} autoComplete="off" {...form.getInputProps('fullName')} />
      <RoleField {...form.getInputProps('role')} />
    </FormDialog>
  );
}

function RoleDialog({ operator, onClose }: { operator: Operator; onClose: () => void }): ReactNode {
  const { t } = useTranslation('operators');
  const api = useApi();
  const texts = t('roleChange', { returnObjects: true, name: operator.fullName });
  const { form, submission } = useRequestForm({
    initialValues: { role: operator.role },
    schema: roleChangeSchema,
    sendRequest: (request) => api.changeOperatorRole(operator.id, request),
    onSuccess: closeWithSuccess(texts.success, onClose),
  });
  return (
    <FormDialog texts={texts} submission={submission} onClose={onClose}>
      <RoleField {...form.getInputProps('role')} />
    </FormDialog>
  );
}

export function OperatorDialog({
  action,
  onInvitation,
  onClose,
}: DialogCallbacks & { action: OperatorAction }): ReactNode {
  const { t } = useTranslation('operators');
  const api = useApi();
  if (action.type === 'invitation') {
    return <NewOperatorDialog onInvitation={onInvitation} onClose={onClose} />;
  }
  const { id, fullName, sponsorName } = action.operator;
  const textOptions = { returnObjects: true, name: fullName, sponsorName } as const;
  switch (action.type) {
    case 'roleChange':
      return <RoleDialog operator={action.operator} onClose={onClose} />;
    case 'confirmation':
      return (
        <ConfirmDialog
          texts={t(action.type, textOptions)}
          sendRequest={() => api.confirmOperator(id)}
          onClose={onClose}
        />
      );
    case 'deactivation':
      return (
        <ConfirmDialog
          texts={t(action.type, textOptions)}
          isDestructive
          sendRequest={() => api.deactivateOperator(id)}
          onClose={onClose}
        />
      );
    case 'reset':
    case 'renewal':
      return (
        <RequestDialog
          texts={t(action.type, textOptions)}
          isDestructive={action.type === 'reset'}
          sendRequest={() => api.resetOperator(id)}
          onSuccess={onInvitation}
          onClose={onClose}
        />
      );
  }
}
