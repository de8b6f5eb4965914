import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../console-limits.ts';
import { type ErrorDefinitions, formatRetryDelay } from './error-definition.ts';

export const OPERATOR_ERRORS = {
  invalid_email: { status: 400, en: 'Enter a valid email address.', es: 'Escribe un correo electrónico válido.' },
  invalid_password: {
    status: 400,
    en: `Use a password of ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
    es: `Usa una contraseña de ${MIN_PASSWORD_LENGTH} a ${MAX_PASSWORD_LENGTH} caracteres.`,
  },
  invalid_totp_code: {
    status: 400,
    en: 'Enter the 6-digit code that your authenticator app shows now.',
    es: 'Escribe el código de 6 dígitos que muestra ahora tu app de autenticación.',
  },
  wrong_credentials: {
    status: 403,
    en: 'The email, password or code is wrong. Each code works only once.',
    es: 'El correo, la contraseña o el código es incorrecto. Cada código sirve una sola vez.',
  },
  wrong_password: { status: 403, en: 'Your current password is wrong.', es: 'Tu contraseña actual es incorrecta.' },
  operator_locked: {
    status: 423,
    en: (details) => `Too many failed attempts. Try again in ${formatRetryDelay(details)}.`,
    es: (details) => `Demasiados intentos fallidos. Vuelve a intentarlo en ${formatRetryDelay(details)}.`,
  },
  invalid_activation_token: {
    status: 404,
    en: 'This invitation was already used or has expired. Ask an administrator for a new one.',
    es: 'Esta invitación ya se usó o venció. Pide una nueva a un administrador.',
  },
  operator_email_taken: {
    status: 409,
    en: 'An operator already has this email address.',
    es: 'Ya hay un operador con este correo electrónico.',
  },
  operator_not_active: {
    status: 409,
    en: 'This operator must activate the account first.',
    es: 'Este operador debe activar su cuenta primero.',
  },
  own_operator_account: {
    status: 409,
    en: 'Another administrator must make this change to your account.',
    es: 'Otro administrador debe hacer este cambio en tu cuenta.',
  },
  administrator_not_confirmed: {
    status: 409,
    en: 'A second administrator must confirm your account before you can manage operators or issue credentials.',
    es: 'Otro administrador debe confirmar tu cuenta para que puedas gestionar operadores o emitir credenciales.',
  },
  second_administrator_required: {
    status: 409,
    en: 'You set up this account, so another administrator must confirm it.',
    es: 'Tú creaste esta cuenta, así que otro administrador debe confirmarla.',
  },
  second_operator_required: {
    status: 409,
    en: 'You proposed this, so another operator must approve it.',
    es: 'Tú lo propusiste, así que otro operador debe aprobarlo.',
  },
  operators_share_sponsor: {
    status: 409,
    en: 'One administrator set up both your account and the proposer’s. A second administrator must confirm yours first.',
    es: 'Un mismo administrador creó tu cuenta y la de quien lo propuso. Otro administrador debe confirmar la tuya primero.',
  },
} satisfies ErrorDefinitions;
