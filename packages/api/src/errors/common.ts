import { type ErrorDefinitions, formatRetryDelay } from './error-definition.ts';

export const COMMON_ERRORS = {
  invalid_request: {
    status: 400,
    en: ({ field }) => (field ? `The field “${field}” is missing or not valid.` : 'We couldn’t read that request.'),
    es: ({ field }) => (field ? `El campo «${field}» falta o no es válido.` : 'No pudimos leer la solicitud.'),
  },
  forbidden: { status: 403, en: 'You don’t have access to this.', es: 'No tienes acceso a esto.' },
  not_found: { status: 404, en: 'We couldn’t find that.', es: 'No encontramos lo que buscas.' },
  request_too_large: { status: 413, en: 'That request is too large.', es: 'La solicitud es demasiado grande.' },
  rate_limited: {
    status: 429,
    en: (details) => `Too many tries. Try again in ${formatRetryDelay(details)}.`,
    es: (details) => `Demasiados intentos. Vuelve a intentarlo en ${formatRetryDelay(details)}.`,
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong on our side. Try again in a moment.',
    es: 'Algo falló de nuestro lado. Inténtalo de nuevo en un momento.',
  },
  service_unavailable: {
    status: 503,
    en: 'The service isn’t available right now. Try again in a moment.',
    es: 'El servicio no está disponible ahora. Inténtalo de nuevo en un momento.',
  },
} satisfies ErrorDefinitions;
