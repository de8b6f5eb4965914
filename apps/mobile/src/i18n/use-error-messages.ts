import { ApiResponseError, type ErrorCode, getErrorMessage, NetworkError } from '@wallet/api';
import { useTranslation } from 'react-i18next';
import { useLanguage } from './language.ts';

interface ErrorMessages {
  /** Returns the message that the server would give for `code`. */
  describeCode: (code: ErrorCode) => string;
  /** Returns the user's message for a caught `error`, or null for none. It never contains exception text. */
  describeError: (error: unknown) => string | null;
}

export function useErrorMessages(): ErrorMessages {
  const { t } = useTranslation();
  const language = useLanguage();
  return {
    describeCode: (code) => getErrorMessage(code, language),
    describeError(error) {
      if (!error) {
        return null;
      }
      if (error instanceof ApiResponseError) {
        return error.message;
      }
      return t(error instanceof NetworkError ? 'common.networkError' : 'common.unexpectedError');
    },
  };
}
