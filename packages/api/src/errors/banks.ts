import { formatAmount, MAX_ACCOUNT_NUMBER_LENGTH, MIN_ACCOUNT_NUMBER_LENGTH } from '@wallet/domain';
import type { ErrorDefinitions } from './error-definition.ts';

export const BANK_ERRORS = {
  withdrawal_limit_exceeded: {
    status: 422,
    en: ({ remainingCents = 0 }) => `Over the daily limit. ${formatAmount(remainingCents, 'USD')} left today.`,
    es: ({ remainingCents = 0 }) => `Supera el límite diario. Quedan ${formatAmount(remainingCents, 'USD')}.`,
  },
  invalid_account_number: {
    status: 400,
    en: `An account number has ${MIN_ACCOUNT_NUMBER_LENGTH} to ${MAX_ACCOUNT_NUMBER_LENGTH} digits.`,
    es: `Un número de cuenta tiene de ${MIN_ACCOUNT_NUMBER_LENGTH} a ${MAX_ACCOUNT_NUMBER_LENGTH} dígitos.`,
  },
  unknown_bank: { status: 422, en: 'Choose a bank from the list.', es: 'Elige un banco de la lista.' },
  bank_holder_mismatch: {
    status: 422,
    en: 'The bank has no such account in your name. Check the number and type.',
    es: 'El banco no tiene esa cuenta a tu nombre. Revisa el número y el tipo.',
  },
  bank_unavailable: {
    status: 503,
    en: 'We can’t reach the banks right now. Try again in a few minutes.',
    es: 'No podemos comunicarnos con los bancos ahora. Inténtalo en unos minutos.',
  },
  bank_insufficient_funds: {
    status: 422,
    en: 'Your bank account doesn’t have enough money. Try a smaller amount.',
    es: 'Tu cuenta bancaria no tiene fondos suficientes. Prueba con un monto menor.',
  },
  bank_account_closed: {
    status: 422,
    en: 'Your bank says this account is closed or blocked. Use another account.',
    es: 'Tu banco indica que esta cuenta está cerrada o bloqueada. Usa otra cuenta.',
  },
  bank_limit_exceeded: {
    status: 422,
    en: 'This transfer is over your bank’s limit. Try a smaller amount.',
    es: 'Esta transferencia supera el límite de tu banco. Prueba con un monto menor.',
  },
  bank_rejected: {
    status: 422,
    en: 'Your bank rejected this transfer. Ask your bank why, or use another account.',
    es: 'Tu banco rechazó esta transferencia. Consulta a tu banco o usa otra cuenta.',
  },
} satisfies ErrorDefinitions;
