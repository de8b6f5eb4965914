import { Text, Textarea } from '@mantine/core';
import { getErrorMessage } from '@wallet/api';
import { type PauseDetail, reasonSchema } from '@wallet/api/console';
import type { PausableFeature } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApi } from '../../api/use-api.ts';
import { closeWithSuccess, FormDialog } from '../../forms/dialogs.tsx';
import { optionalReasonSchema } from '../../forms/fields.tsx';
import { useRequestForm } from '../../forms/use-request-form.ts';
import { Inset } from '../../ui/Panel.tsx';

const messageSchema = z.object({ es: reasonSchema, en: optionalReasonSchema });

interface PauseDialogProps {
  feature: PausableFeature;
  /** The current pause, if the dialog only edits its message. */
  pause: PauseDetail | undefined;
  onClose: () => void;
}

export function PauseDialog({ feature, pause, onClose }: PauseDialogProps): ReactNode {
  const { t } = useTranslation('pauses');
  const api = useApi();
  const texts = t(pause ? 'edit' : 'pause', { returnObjects: true, name: t(`services.${feature}.name`) });
  const { es = '', en = '' } = pause?.reason ?? {};
  const { form, submission } = useRequestForm({
    // The server stores the Spanish text in place of a missing English one.
    initialValues: { es, en: en === es ? '' : en },
    schema: messageSchema,
    sendRequest: (reason) => api.pauseFeature(feature, { reason }),
    onSuccess: closeWithSuccess(texts.success, onClose),
  });

  return (
    <FormDialog texts={texts} submission={submission} isDestructive={!pause} onClose={onClose}>
      <Textarea label={t('spanishMessage')} lang="es" rows={2} data-autofocus {...form.getInputProps('es')} />
      <Textarea
        label={t('englishMessage')}
        description={t('englishMessageHint')}
        lang="en"
        rows={2}
        {...form.getInputProps('en')}
      />
      <Inset>
        <Text size="xs" c="dimmed" mb={2}>
          {t('preview')}
        </Text>
        <Text lang="es">{getErrorMessage('feature_paused', 'es', { feature, reasonEs: form.values.es })}</Text>
      </Inset>
    </FormDialog>
  );
}
