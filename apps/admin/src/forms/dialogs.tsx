import { Button } from '@mantine/core';
import { type ReasonRequest, reasonRequestSchema } from '@wallet/api/console';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Dialog, DialogActions } from '../ui/Dialog.tsx';
import { showSuccess } from '../ui/notifications.tsx';
import { ReasonField } from './fields.tsx';
import { Form } from './Form.tsx';
import { type Submission, useRequestForm } from './use-request-form.ts';

/** The shape of a dialog's entry in a translation file. */
interface DialogTexts {
  title: string;
  description: string;
  submit: string;
}

interface FormDialogProps {
  texts: DialogTexts;
  submission: Submission;
  isDestructive?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

export function FormDialog({ texts, submission, isDestructive, onClose, children }: FormDialogProps): ReactNode {
  const { t } = useTranslation();
  const { isSubmitting, isDirty } = submission;
  const buttons = (
    <DialogActions>
      <Button variant="default" disabled={isSubmitting} onClick={onClose}>
        {t('cancel')}
      </Button>
      <Button type="submit" color={isDestructive ? 'danger' : 'primary'} loading={isSubmitting}>
        {texts.submit}
      </Button>
    </DialogActions>
  );
  return (
    <Dialog
      title={texts.title}
      description={texts.description}
      isDismissible={!isDirty}
      onClose={() => !isSubmitting && onClose()}
    >
      <Form submission={submission} buttons={buttons}>
        {children}
      </Form>
    </Dialog>
  );
}

/** Returns a form's `onSuccess` that announces `message` and closes the dialog. */
export function closeWithSuccess(message: string, onClose: () => void): () => void {
  return () => {
    showSuccess(message);
    onClose();
  };
}

interface RequestDialogProps<Result> extends Omit<FormDialogProps, 'submission'> {
  sendRequest: () => Promise<Result>;
  onSuccess: (result: Result) => void;
}

/** Confirms a request whose result the caller goes on to display. */
export function RequestDialog<Result>({
  sendRequest,
  onSuccess,
  ...dialogProps
}: RequestDialogProps<Result>): ReactNode {
  const { submission } = useRequestForm({ initialValues: {}, schema: z.object({}), sendRequest, onSuccess });
  return <FormDialog {...dialogProps} submission={submission} />;
}

interface ActionDialogProps extends Omit<FormDialogProps, 'submission'> {
  texts: DialogTexts & { success: string };
}

/** Confirms an action that takes no input. */
export function ConfirmDialog(props: ActionDialogProps & { sendRequest: () => Promise<unknown> }): ReactNode {
  return <RequestDialog {...props} onSuccess={closeWithSuccess(props.texts.success, props.onClose)} />;
}

interface ReasonDialogProps extends ActionDialogProps {
  sendRequest: (request: ReasonRequest) => Promise<unknown>;
}

/** Confirms an action whose reason goes to the audit log. */
export function ReasonDialog({ sendRequest, children, ...dialogProps }: ReasonDialogProps): ReactNode {
  const { form, submission } = useRequestForm({
    initialValues: { reason: '' },
    schema: reasonRequestSchema,
    sendRequest,
    onSuccess: closeWithSuccess(dialogProps.texts.success, dialogProps.onClose),
  });
  return (
    <FormDialog {...dialogProps} submission={submission}>
      {children}
      <ReasonField data-autofocus {...form.getInputProps('reason')} />
    </FormDialog>
  );
}
