import { isDefiniteRejection } from '@wallet/api';
import { useTranslation } from 'react-i18next';

/** Returns the server's message for a rejection, and one fixed message if the server is slow or unreachable. */
export function useSignInErrorMessage(error: Error | null): string | null {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  return isDefiniteRejection(error) ? error.message : t('signIn.unreachable');
}
