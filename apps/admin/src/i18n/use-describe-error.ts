import { ApiResponseError, NetworkError } from '@wallet/api';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives the operator's message for a caught error. It never contains exception text. */
export function useDescribeError(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof ApiResponseError) {
      return error.message;
    }
    return t(error instanceof NetworkError ? 'networkError' : 'unexpectedError');
  };
}
