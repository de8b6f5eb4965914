import type { PersonalDetails } from '@wallet/api';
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
import { SafetyNote } from '../../ui/SafetyNote.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useHelpHeaderButton } from '../support/index.ts';
import { buildFieldValues, buildIdentitySchema } from './identity-form.ts';
import { NationalIdField } from './NationalIdField.tsx';
import { StepProgress } from './StepProgress.tsx';

export function IdentityDetailsScreen({ navigation, route: { params } }: ScreenProps<'IdentityDetails'>): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useForm<PersonalDetails>({
    defaultValues: buildFieldValues(params),
    resolver: buildResolver(buildIdentitySchema(useServerClock().getNow())),
    mode: 'onTouched',
  });
  useHelpHeaderButton();

  const submitForm = handleSubmit((details) => {
    // The stack is restored from its parameters if the system closes the app while the camera is open.
    navigation.setParams(details);
    navigation.navigate('IdPhoto', details);
  });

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
          onNext={() => setFocus('nationalId')}
        />
        <NationalIdField control={control} name="nationalId" onNext={() => setFocus('dob')} />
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
      <SafetyNote message={t('identity.privacyNote')} />
    </Screen>
  );
}
