import type { ErrorDefinitions } from './error-definition.ts';

export const USER_ERRORS = {
  invalid_username: {
    status: 400,
    en: 'A username starts with a letter, has 3 to 20 letters, digits or _, and can’t look like a bitcoin address.',
    es: 'Un usuario empieza con una letra, tiene de 3 a 20 letras, dígitos o _, y no puede parecer una dirección bitcoin.',
  },
  username_taken: {
    status: 409,
    en: 'That username is taken. Try another one.',
    es: 'Ese usuario ya está en uso. Prueba con otro.',
  },
} satisfies ErrorDefinitions;
