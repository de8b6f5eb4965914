import { useMutation } from '@tanstack/react-query';
import type { AssignedTerminal } from '@wallet/api';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useDevice } from '../../device/device-services.ts';
import { useRefreshCashierStatus } from '../../session/cashier-mode.ts';

interface LeaveTerminalAction {
  leaveTerminal: (terminal: AssignedTerminal) => void;
  error: unknown;
}

/** Leaves a terminal or declines its invite, after a confirmation. */
export function useLeaveTerminal(onLeft?: () => void): LeaveTerminalAction {
  const { t } = useTranslation();
  const { alerts } = useDevice();
  const { mutate, error } = useMutation({ mutationFn: useApi().leaveTerminal, onSettled: useRefreshCashierStatus() });

  async function confirmAndLeave({ id, name, businessName, status }: AssignedTerminal): Promise<void> {
    const isInvite = status === 'invited';
    const isConfirmed = await alerts.requestConfirmation({
      title: isInvite ? t('cashier.declineTitle') : t('cashier.leaveTitle', { name }),
      message: t('cashier.leaveMessage', { businessName }),
      confirmLabel: t(isInvite ? 'cashier.decline' : 'cashier.confirmLeave'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) {
      mutate(id, { onSuccess: onLeft });
    }
  }
  return { leaveTerminal: (terminal) => void confirmAndLeave(terminal), error };
}
