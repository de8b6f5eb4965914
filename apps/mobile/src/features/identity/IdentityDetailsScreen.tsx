import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerClock } from '../../api/server-clock.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { insertDateSlashes } from '../../ui/date-text.ts';
import { buildResolver } from '../../ui/form-schemas.ts';
import { FormField } from '../../ui/FormField.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { buildIdentitySchema, type IdentityForm, insertNationalIdHyphen } from './identity-form.ts';
import { StepProgress } from './StepProgress.tsx';

export function IdentityDetailsScreen({ navigation }: ScreenProps<'IdentityDetails'>): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useForm<IdentityForm>({
    defaultValues: { fullName: '', nationalId: '', dob: '' },
    resolver: buildResolver(buildIdentitySchema(useServerClock().getNow())),
    mode: 'onTouched',
  });
  const submitForm = handleSubmit((details) => navigation.navigate('IdPhoto', details));

  return (
    <Screen footer={<Button label={t('common.continue')} onPress={() => void submitForm()} />}>
      <StepProgress step="details" />
      <Heading title={t('identity.detailsTitle')} description={t('identity.detailsDescription')} />
      <Column gap={16}>
        <FormField
          control={control}
          name="fullName"
          label={t('identity.fullName')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('nationalId')}
        />
        <FormField
          control={control}
          name="nationalId"
          label={t('identity.nationalId')}
          placeholder="00000000-0"
          formatText={insertNationalIdHyphen}
          inputMode="numeric"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('dob')}
        />
        <FormField
          control={control}
          name="dob"
          label={t('identity.birthDate')}
          placeholder={t('identity.birthDatePlaceholder')}
          formatText={insertDateSlashes}
          inputMode="numeric"
          returnKeyType="done"
          onSubmitEditing={() => void submitForm()}
        />
      </Column>
    </Screen>
  );
}
