import { type FormErrors, schemaResolver, useForm, type UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import {
  ApiResponseError,
  type ErrorCode,
  getErrorMessage,
  hasErrorCode,
  isDefiniteRejection,
  isErrorCode,
} from '@wallet/api';
import type { Language } from '@wallet/domain';
import type { SubmitEventHandler } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useLanguage } from '../i18n/language.ts';
import { useDescribeError } from '../i18n/use-describe-error.ts';

type FormValues = Record<string, unknown>;

interface RequestFormOptions<Values, Request, Result> {
  initialValues: Values;
  /** Converts the values to the request. An issue's message is an error code or translated text. */
  schema: z.ZodType<Request>;
  sendRequest: (request: Request) => Promise<Result>;
  onSuccess: (result: Result) => void;
  onError?: (error: Error) => void;
  /** Set if the request carries an id that the form keeps, so that an unchanged retry is booked once. */
  isIdempotent?: boolean;
  /** The field beside which each of the server's errors appears. Any other error becomes `errorMessage`. */
  errorFields?: Partial<Record<ErrorCode, keyof Values & string>>;
}

export interface Submission {
  handleSubmit: SubmitEventHandler<HTMLFormElement>;
  /** Changes within the submit event, so a button that it disables ignores the second click of a double click. */
  isSubmitting: boolean;
  isDirty: boolean;
  errorMessage: string | null;
}

function translateErrors(errors: FormErrors, language: Language): FormErrors {
  return Object.fromEntries(
    Object.entries(errors).map(([field, error]) => [
      field,
      isErrorCode(error) ? getErrorMessage(error, language) : error,
    ]),
  );
}

/** A form that validates its values and sends one request. A failure keeps the values. */
export function useRequestForm<Values extends FormValues, Request, Result>(
  options: RequestFormOptions<Values, Request, Result>,
): { form: UseFormReturnType<Values>; submission: Submission } {
  const { initialValues, schema, sendRequest, onSuccess, onError, errorFields = {} } = options;
  const { t } = useTranslation();
  const language = useLanguage();
  const describeError = useDescribeError();
  const mutation = useMutation({ mutationFn: (request: Request) => sendRequest(request) });
  const form = useForm<Values>({
    initialValues,
    validate: (values) => translateErrors(schemaResolver(schema, { sync: true })(values), language),
  });

  function findErrorField(error: unknown): string | undefined {
    return error instanceof ApiResponseError ? errorFields[error.code] : undefined;
  }

  function describeFailure(error: Error): string {
    if (hasErrorCode(error, 'idempotency_conflict')) {
      return t('alreadyRecorded');
    }
    return options.isIdempotent && !isDefiniteRejection(error) ? t('unknownOutcome') : describeError(error);
  }

  function showFieldErrors(errors: FormErrors): void {
    form.setErrors(errors);
    form.getInputNode(Object.keys(errors)[0] ?? '')?.focus();
  }

  async function submitValues(values: Values): Promise<void> {
    try {
      onSuccess(await mutation.mutateAsync(schema.parse(values)));
    } catch (error) {
      const field = findErrorField(error);
      if (field) {
        showFieldErrors({ [field]: describeError(error) });
      }
      onError?.(error as Error);
    }
  }

  return {
    form,
    submission: {
      handleSubmit: form.onSubmit(submitValues, showFieldErrors),
      isSubmitting: form.submitting,
      isDirty: form.isDirty(),
      errorMessage: mutation.error && !findErrorField(mutation.error) ? describeFailure(mutation.error) : null,
    },
  };
}
