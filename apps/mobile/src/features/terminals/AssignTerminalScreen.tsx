import { formatPhone, parseDisplayName, parsePhone } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type InferType, object } from 'yup';
import { useApi } from '../../api/use-api.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useScreenTitle } from '../../routes/use-screen-title.ts';
import { Banner } from '../../ui/Banner.tsx';
import { buildParsedField, buildResolver } from '../../ui/form-schemas.ts';
import { FormField } from '../../ui/FormField.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { SettingsForm, useReturnKeySubmit } from '../wallet/index.ts';
import { useTerminalMutation } from './queries.ts';

const employeeSchema = object({
  employeeName: buildParsedField(parseDisplayName, 'invalid_display_name'),
  employeePhone: buildParsedField(parsePhone, 'invalid_phone'),
});

type EmployeeForm = InferType<typeof employeeSchema>;

export function AssignTerminalScreen({ navigation, route }: ScreenProps<'AssignTerminal'>): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { id, name, employeeName, employeePhone } = route.params.terminal;
  const { control, handleSubmit, formState, setFocus } = useForm<EmployeeForm>({
    defaultValues: { employeeName: '', employeePhone: '' },
    resolver: buildResolver(employeeSchema),
  });
  const saving = useTerminalMutation((form: EmployeeForm) => api.updateTerminal(id, form));
  const submitForm = handleSubmit((form) => saving.mutate(form));
  const submitOnReturnKey = useReturnKeySubmit(saving, submitForm);
  useScreenTitle(name);
  return (
    <SettingsForm
      saving={saving}
      isDirty={formState.isDirty}
      submitLabel={t('terminals.sendInvite')}
      onSubmit={submitForm}
      onSaved={() => navigation.goBack()}
    >
      <Heading title={t('terminals.assignTitle')} description={t('terminals.assignDescription')} />
      {employeePhone !== null && (
        <Banner message={t('terminals.reassignWarning', { name: employeeName ?? formatPhone(employeePhone) })} />
      )}
      <FormField
        control={control}
        name="employeeName"
        label={t('terminals.employeeName')}
        placeholder={t('terminals.employeeNamePlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        onNext={() => setFocus('employeePhone')}
      />
      <FormField
        control={control}
        name="employeePhone"
        label={t('terminals.employeePhone')}
        placeholder="7000 0000"
        autoComplete="off"
        inputMode="tel"
        returnKeyType="send"
        onSubmitEditing={submitOnReturnKey}
      />
    </SettingsForm>
  );
}
