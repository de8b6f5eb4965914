import type { TerminalRequest } from '@wallet/api';
import { parseDisplayName } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useApi } from '../../api/use-api.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { buildParsedField, buildResolver } from '../../ui/form-schemas.ts';
import { FormField } from '../../ui/FormField.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { SettingsForm, useReturnKeySubmit } from '../wallet/index.ts';
import { useTerminalMutation } from './queries.ts';

const nameSchema = object({ name: buildParsedField(parseDisplayName, 'invalid_display_name') });

/** Renames a terminal, or adds one and continues to its assignment. */
export function TerminalNameScreen({ navigation, route }: ScreenProps<'TerminalName'>): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { terminal } = route.params;
  const { control, handleSubmit, formState } = useForm<TerminalRequest>({
    defaultValues: { name: terminal?.name ?? '' },
    resolver: buildResolver(nameSchema),
  });
  const saving = useTerminalMutation((form: TerminalRequest) =>
    terminal ? api.updateTerminal(terminal.id, form) : api.createTerminal(form),
  );
  const submitForm = handleSubmit((form) => saving.mutate(form));
  const submitOnReturnKey = useReturnKeySubmit(saving, submitForm);
  return (
    <SettingsForm
      saving={saving}
      isDirty={formState.isDirty}
      submitLabel={t(terminal ? 'common.save' : 'common.continue')}
      onSubmit={submitForm}
      onSaved={(savedTerminal) =>
        terminal ? navigation.goBack() : navigation.replace('AssignTerminal', { terminal: savedTerminal })
      }
    >
      <Heading
        title={t(terminal ? 'terminals.renameTitle' : 'terminals.nameTitle')}
        description={t('terminals.nameDescription')}
      />
      <FormField
        control={control}
        name="name"
        label={t('terminals.name')}
        placeholder={t('terminals.namePlaceholder')}
        autoFocus
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submitOnReturnKey}
      />
    </SettingsForm>
  );
}
