import { parseNationalId } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { buildParsedField, buildResolver } from '../../ui/form-schemas.ts';
import { Heading } from '../../ui/Heading.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { NationalIdField, StepProgress } from '../identity/index.ts';

const formSchema = object({ nationalId: buildParsedField(parseNationalId, 'invalid_national_id') });

export function RecoveryNationalIdScreen({ navigation }: ScreenProps<'RecoveryNationalId'>): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { nationalId: '' }, resolver: buildResolver(formSchema) });
  const submitForm = handleSubmit((form) => navigation.navigate('RecoveryIdPhoto', form));
  return (
    <Screen footer={<Button label={t('common.continue')} onPress={() => void submitForm()} />}>
      <StepProgress step="details" />
      <Heading title={t('recovery.nationalIdTitle')} description={t('recovery.nationalIdDescription')} />
      <NationalIdField
        control={control}
        name="nationalId"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Screen>
  );
}
