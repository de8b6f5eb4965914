import { notifications } from '@mantine/notifications';
import { Check, X } from 'lucide-react';

const SHARED_OPTIONS = {
  withCloseButton: false,
  radius: 'lg',
  bg: 'var(--color-toast)',
  styles: { description: { color: 'var(--color-white)', fontWeight: 500 }, icon: { color: 'var(--color-onPrimary)' } },
};

export function showSuccess(message: string): void {
  notifications.show({ ...SHARED_OPTIONS, message, color: 'success', icon: <Check size={16} />, role: 'status' });
}

export function showFailure(message: string): void {
  notifications.show({ ...SHARED_OPTIONS, message, color: 'danger', icon: <X size={16} />, autoClose: 10_000 });
}
