import { isErrorCode } from '@wallet/api';
import type { ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useErrorMessages } from '../i18n/use-error-messages.ts';
import { TextField, type TextFieldProps } from './TextField.tsx';

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
  /** Rewrites the text at each change, for example to insert separators. */
  formatText?: (text: string) => string;
  /** Turns the return key into Next, which calls this function and keeps the keyboard open. */
  onNext?: () => void;
}

/** A `TextField` that is bound to a form. The form's yup schema gives an API error code as each message. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  formatText = String,
  onNext,
  ...props
}: FormFieldProps<Values>): ReactNode {
  const { describeCode } = useErrorMessages();
  const { field, fieldState } = useController({ control, name });
  const errorCode = fieldState.error?.message;
  return (
    <TextField
      {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={(text) => field.onChange(formatText(text))}
      onBlur={field.onBlur}
      errorMessage={isErrorCode(errorCode) ? describeCode(errorCode) : null}
    />
  );
}
