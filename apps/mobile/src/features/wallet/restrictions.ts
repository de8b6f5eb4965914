import { formatDateTime, formatTime } from '@wallet/presentation';
import { useTranslation } from 'react-i18next';
import { useIsBefore } from '../../api/countdown.ts';
import { useLanguage } from '../../i18n/language.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useUser } from '../../session/use-user.ts';
import { useIsOffline } from './queries.ts';

interface AccountRestriction {
  type: 'kycPending' | 'kycRejected' | 'locked' | 'blocked';
  message: string;
}

/** Returns why the account cannot pay, or null. The server enforces the same rules. */
export function useAccountRestriction(): AccountRestriction | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { describeCode } = useErrorMessages();
  const { data: user } = useUser();
  const isLocked = useIsBefore(user?.lockedUntil);
  const isBlocked = useIsBefore(user?.paymentsBlockedUntil);

  if (!user) {
    return null;
  }
  if (user.kycStatus !== 'approved') {
    const type = user.kycStatus === 'rejected' ? 'kycRejected' : 'kycPending';
    return { type, message: t(`wallet.restrictions.${type}`) };
  }
  if (user.isPinResetRequired) {
    return { type: 'locked', message: describeCode('pin_reset_required') };
  }
  if (isLocked && user.lockedUntil) {
    return {
      type: 'locked',
      message: t('wallet.restrictions.locked', { time: formatTime(new Date(user.lockedUntil), language) }),
    };
  }
  if (isBlocked && user.paymentsBlockedUntil) {
    const time = formatDateTime(new Date(user.paymentsBlockedUntil), language);
    return { type: 'blocked', message: t('recovery.blockedUntil', { time }) };
  }
  return null;
}

/**
 * Returns the reason to show beside a disabled money action, or null if the action is available. The block after a
 * recovery applies only if `isDebit` is true.
 */
export function usePaymentRestriction({ isDebit } = { isDebit: true }): string | null {
  const { t } = useTranslation();
  const accountRestriction = useAccountRestriction();
  if (useIsOffline()) {
    return t('wallet.restrictions.offline');
  }
  return accountRestriction && (isDebit || accountRestriction.type !== 'blocked') ? accountRestriction.message : null;
}
