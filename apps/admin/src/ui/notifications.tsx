import { type NotificationData, notifications } from '@mantine/notifications';
import { Check, X } from 'lucide-react';

const SHARED_OPTIONS = {
  withCloseButton: false,
  radius: 'lg',
  bg: 'var(--color-toast)',
  styles: { description: { color: 'var(--color-white)', fontWeight: 500 }, icon: { color: 'var(--color-onPrimary)' } },
};

/** The result of an earlier action is removed, because it could contradict this one and would cover the page. */
function replaceNotification(notification: NotificationData): void {
  notifications.clean();
  notifications.show({ ...SHARED_OPTIONS, ...notification });
}

export function showSuccess(message: string): void {
  replaceNotification({ message, color: 'success', icon: <Check size={16} />, role: 'status' });
}

export function showFailure(message: string): void {
  replaceNotification({ message, color: 'danger', icon: <X size={16} />, autoClose: 10_000 });
}
