import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../i18n/use-error-messages.ts';
import { LnurlError } from './lnurl-error.ts';

/** Returns the user's message for an `error` of an LNURL service or of the API, or null for none. */
export function useLnurlErrorMessage(error: unknown): string | null {
  const { t } = useTranslation();
  const { describeCode, describeError } = useErrorMessages();
  if (!(error instanceof LnurlError)) {
    return describeError(error);
  }
  const message = describeCode(error.code);
  return error.reason ? t('send.serviceReason', { message, reason: error.reason }) : message;
}
