import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { FormField } from '../../ui/FormField.tsx';

/** Inserts the hyphen while the user types, because a number pad has no key for it. */
function insertHyphen(text: string): string {
  return text.replace(/^(\d{8})(\d)/, '$1-$2');
}

interface NationalIdFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: Path<Values>;
  onNext?: () => void;
}

export function NationalIdField<Values extends FieldValues>(props: NationalIdFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      {...props}
      label={t('identity.nationalId')}
      placeholder="00000000-0"
      formatText={insertHyphen}
      autoComplete="off"
      inputMode="numeric"
    />
  );
}
