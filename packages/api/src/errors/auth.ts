import { PIN_LENGTH } from '@wallet/domain';
import { type ErrorDefinitions, formatRetryDelay } from './error-definition.ts';

export const AUTH_ERRORS = {
  invalid_phone: {
    status: 400,
    en: 'That phone number isn’t valid. Check its digits and country code.',
    es: 'Ese número no es válido. Revisa los dígitos y el código de país.',
  },
  wrong_code: {
    status: 400,
    en: 'That code isn’t right. Check it and try again.',
    es: 'El código no es correcto. Revísalo e inténtalo de nuevo.',
  },
  code_expired: {
    status: 400,
    en: 'That code no longer works. Ask for a new one.',
    es: 'Ese código ya no funciona. Pide uno nuevo.',
  },
  sms_unavailable: {
    status: 503,
    en: 'We couldn’t send the code. Try again in a moment.',
    es: 'No pudimos enviar el código. Inténtalo de nuevo en un momento.',
  },
  invalid_session: {
    status: 401,
    en: 'Your session has ended. Sign in again.',
    es: 'Tu sesión terminó. Inicia sesión de nuevo.',
  },
  pin_required: { status: 403, en: 'Enter your PIN to continue.', es: 'Ingresa tu PIN para continuar.' },
  invalid_pin: { status: 400, en: `A PIN has ${PIN_LENGTH} digits.`, es: `El PIN tiene ${PIN_LENGTH} dígitos.` },
  weak_pin: {
    status: 400,
    en: 'That PIN is too easy to guess. Avoid repeated or consecutive digits.',
    es: 'Ese PIN es muy fácil de adivinar. Evita dígitos repetidos o seguidos.',
  },
  pin_already_set: { status: 409, en: 'This account already has a PIN.', es: 'Esta cuenta ya tiene un PIN.' },
  wrong_pin: {
    status: 403,
    en: ({ remainingAttempts = 0 }) =>
      `Wrong PIN. ${remainingAttempts} ${remainingAttempts === 1 ? 'try' : 'tries'} left.`,
    es: ({ remainingAttempts = 0 }) =>
      `PIN incorrecto. ${remainingAttempts === 1 ? 'Te queda 1 intento' : `Te quedan ${remainingAttempts} intentos`}.`,
  },
  invalid_biometric_token: {
    status: 403,
    en: 'Biometrics didn’t work this time. Enter your PIN.',
    es: 'La biometría no funcionó esta vez. Ingresa tu PIN.',
  },
  account_locked: {
    status: 423,
    en: (details) => `Too many wrong PINs. Your account is locked for ${formatRetryDelay(details)}.`,
    es: (details) => `Demasiados PIN incorrectos. Tu cuenta está bloqueada por ${formatRetryDelay(details)}.`,
  },
  pin_reset_required: {
    status: 423,
    en: 'Too many wrong PINs. Your money is safe, but your PIN has to be reset.',
    es: 'Demasiados PIN incorrectos. Tu dinero está seguro, pero hay que restablecer tu PIN.',
  },
} satisfies ErrorDefinitions;
