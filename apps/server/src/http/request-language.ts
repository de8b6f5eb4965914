import { type Language, selectLanguage } from '@wallet/domain';
import type { FastifyRequest } from 'fastify';

/** Returns the language for Accept-Language. A client that accepts any language gets English, like the API's names. */
export function getRequestLanguage(request: FastifyRequest): Language {
  return selectLanguage([...request.languages(), 'en']);
}
