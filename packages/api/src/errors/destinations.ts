import type { ErrorDefinitions } from './error-definition.ts';

/** The reasons that `parseDestination` gives. */
export const DESTINATION_ERRORS = {
  invalid_destination: {
    status: 400,
    en: 'That isn’t a username, a phone number or a code from this wallet.',
    es: 'Eso no es un usuario, un número de teléfono ni un código de esta billetera.',
  },
} satisfies ErrorDefinitions;
