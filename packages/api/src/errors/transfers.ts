import type { ErrorDefinitions } from './error-definition.ts';

export const TRANSFER_ERRORS = {
  recipient_not_found: {
    status: 404,
    en: 'We couldn’t find a verified wallet with that username or number. Check it with the person you’re paying.',
    es: 'No encontramos una billetera verificada con ese usuario o número. Confírmalo con quien recibirá el pago.',
  },
  self_transfer: {
    status: 422,
    en: 'That’s your own wallet. Choose someone else to pay.',
    es: 'Esa es tu propia billetera. Elige a otra persona.',
  },
} satisfies ErrorDefinitions;
