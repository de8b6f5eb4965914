import { MAX_NOTE_LENGTH } from '@wallet/domain';
import type { ErrorDefinitions } from './error-definition.ts';

/** Errors that any request that moves money can return. */
export const PAYMENT_ERRORS = {
  invalid_amount: { status: 400, en: 'Enter the amount in digits.', es: 'Escribe el monto con dígitos.' },
  amount_required: { status: 400, en: 'Enter the amount to send.', es: 'Escribe el monto que quieres enviar.' },
  amount_not_positive: {
    status: 400,
    en: 'The amount must be at least 1 cent or 1 sat.',
    es: 'El monto debe ser de al menos 1 centavo o 1 sat.',
  },
  amount_too_precise: {
    status: 400,
    en: 'The amount can’t include a fraction of a cent or a sat.',
    es: 'El monto no puede incluir fracciones de centavo ni de sat.',
  },
  amount_ambiguous: {
    status: 400,
    en: 'The period could mark thousands or decimals. Enter the amount without a thousands separator.',
    es: 'El punto podría indicar miles o decimales. Escribe el monto sin separador de miles.',
  },
  amount_too_large: { status: 400, en: 'That amount is too large.', es: 'Ese monto es demasiado grande.' },
  note_too_long: {
    status: 400,
    en: `A note can have up to ${MAX_NOTE_LENGTH} characters.`,
    es: `La nota puede tener hasta ${MAX_NOTE_LENGTH} caracteres.`,
  },
  invalid_note: {
    status: 400,
    en: 'The note has a hidden character that we can’t save. Type it again.',
    es: 'La nota tiene un carácter oculto que no podemos guardar. Escríbela de nuevo.',
  },
  insufficient_balance: { status: 422, en: 'Insufficient balance', es: 'Saldo insuficiente' },
  wallet_frozen: {
    status: 403,
    en: 'Payments from this wallet are on hold while we review it. You can still receive money.',
    es: 'Los pagos desde esta billetera están en pausa mientras la revisamos. Aún puedes recibir dinero.',
  },
  idempotency_conflict: {
    status: 409,
    en: 'This transaction ID was already used for something else. No money moved.',
    es: 'Este ID de transacción ya se usó para otra operación. No se movió dinero.',
  },
  transaction_void: {
    status: 409,
    en: 'This payment was canceled before it reached us. No money moved.',
    es: 'Este pago se anuló antes de llegarnos. No se movió dinero.',
  },
} satisfies ErrorDefinitions;
