import { formatAmount } from '@wallet/domain';
import type { ErrorDefinitions } from './error-definition.ts';

/** Errors of LNURL requests, to this wallet's Lightning addresses or from the phone to an outside service. */
export const LNURL_ERRORS = {
  lnurl_amount_out_of_range: {
    status: 422,
    en: ({ minimumSats = 0, maximumSats = 0 }) =>
      `Enter an amount between ${formatAmount(minimumSats, 'BTC')} and ${formatAmount(maximumSats, 'BTC')}.`,
    es: ({ minimumSats = 0, maximumSats = 0 }) =>
      `Ingresa un monto entre ${formatAmount(minimumSats, 'BTC')} y ${formatAmount(maximumSats, 'BTC')}.`,
  },
  lnurl_unreachable: {
    status: 502,
    en: 'We couldn’t reach the other wallet’s service. No money moved. Check the address, or try again later.',
    es: 'No pudimos conectar con el servicio de la otra billetera. No se movió dinero. Revisa la dirección o inténtalo más tarde.',
  },
  lnurl_timeout: {
    status: 504,
    en: 'The other wallet’s service took too long to answer. No money moved. Try again later.',
    es: 'El servicio de la otra billetera tardó demasiado en responder. No se movió dinero. Inténtalo más tarde.',
  },
  lnurl_invalid_response: {
    status: 502,
    en: 'The other wallet’s service sent an answer we can’t read. No money moved.',
    es: 'El servicio de la otra billetera envió una respuesta que no podemos leer. No se movió dinero.',
  },
  lnurl_service_error: {
    status: 502,
    en: 'The other wallet’s service refused the request. No money moved.',
    es: 'El servicio de la otra billetera rechazó la solicitud. No se movió dinero.',
  },
  lnurl_amount_mismatch: {
    status: 502,
    en: 'The other wallet’s service asked for a different amount than you entered, so we didn’t pay. No money moved.',
    es: 'El servicio de la otra billetera pidió un monto distinto al que ingresaste, así que no pagamos. No se movió dinero.',
  },
} satisfies ErrorDefinitions;
