import { isDefiniteRejection } from '@wallet/api';
import { useTranslation } from 'react-i18next';

/** The returned function gives the server's message for a rejection, and one fixed message for any other failure. */
export function useDescribeSignInError(): (error: Error | null) => string | null {
  const { t } = useTranslation();
  return (error) => error && (isDefiniteRejection(error) ? error.message : t('signIn.unreachable'));
}
