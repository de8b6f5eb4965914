import { useTranslation } from 'react-i18next';
import { useIsBefore } from '../../api/countdown.ts';
import { formatTime } from '../../i18n/format-date.ts';
import { useLanguage } from '../../i18n/language.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useUser } from '../../session/use-user.ts';
import { useIsOffline } from './queries.ts';

interface AccountRestriction {
  type: 'kycPending' | 'kycRejected' | 'locked';
  message: string;
}

/** Returns why the account cannot pay, or null. The server enforces the same rules. */
export function useAccountRestriction(): AccountRestriction | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { describeCode } = useErrorMessages();
  const { data: user } = useUser();
  const isLocked = useIsBefore(user?.lockedUntil);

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
  return null;
}

/** Returns the reason to show beside a disabled money action, or null if the action is available. */
export function usePaymentRestriction(): string | null {
  const { t } = useTranslation();
  const accountRestriction = useAccountRestriction();
  return useIsOffline() ? t('wallet.restrictions.offline') : (accountRestriction?.message ?? null);
}
