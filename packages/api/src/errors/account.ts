import { type ErrorDefinitions, formatRetryDelay } from './error-definition.ts';

export const ACCOUNT_ERRORS = {
  same_pin: {
    status: 400,
    en: 'Choose a PIN that’s different from your current one.',
    es: 'Elige un PIN distinto al actual.',
  },
  same_phone: { status: 400, en: 'That’s already your number.', es: 'Ese ya es tu número.' },
  phone_in_use: {
    status: 409,
    en: 'That number already has a wallet. Use another number or contact support.',
    es: 'Ese número ya tiene una billetera. Usa otro número o contacta a soporte.',
  },
  sign_up_not_rejected: {
    status: 409,
    en: 'This sign-up is in review or approved, so it can’t be canceled.',
    es: 'Este registro está en revisión o aprobado, así que no se puede cancelar.',
  },
  recovery_already_submitted: {
    status: 409,
    en: 'We already have your request. You don’t need to send it again.',
    es: 'Ya tenemos tu solicitud. No necesitas enviarla de nuevo.',
  },
  recovery_not_approved: {
    status: 403,
    en: 'You can set a new PIN once we’ve confirmed it’s you.',
    es: 'Podrás crear un PIN nuevo cuando confirmemos que eres tú.',
  },
  recovery_already_decided: {
    status: 409,
    en: 'This request is no longer waiting for a decision.',
    es: 'Esta solicitud ya no espera una decisión.',
  },
  recovery_account_not_found: {
    status: 409,
    en: 'No verified account has that national ID.',
    es: 'Ninguna cuenta verificada tiene ese DUI.',
  },
  payments_blocked: {
    status: 403,
    en: (details) =>
      `To protect you after recovering your account, payments are paused for another ${formatRetryDelay(details)}. You can still receive money.`,
    es: (details) =>
      `Para protegerte tras recuperar tu cuenta, los pagos están en pausa por ${formatRetryDelay(details)} más. Aún puedes recibir dinero.`,
  },
  invalid_statement_range: {
    status: 400,
    en: 'The end date can’t be before the start date.',
    es: 'La fecha final no puede ser anterior a la inicial.',
  },
  deletion_has_balance: {
    status: 409,
    en: 'Withdraw your money first. Your balance must be zero before we can delete your data.',
    es: 'Primero retira tu dinero. Tu saldo debe estar en cero para que podamos eliminar tus datos.',
  },
  deletion_has_pending_items: {
    status: 409,
    en: 'A payment or review is still pending. Wait for it to finish and withdraw your money first.',
    es: 'Aún hay un pago o una revisión pendiente. Espera a que termine y primero retira tu dinero.',
  },
  deletion_in_progress: {
    status: 403,
    en: 'This account is being deleted. You can sign up again once that’s done, or contact support to keep it.',
    es: 'Estamos eliminando esta cuenta. Podrás registrarte de nuevo al terminar, o contacta a soporte para conservarla.',
  },
} satisfies ErrorDefinitions;
