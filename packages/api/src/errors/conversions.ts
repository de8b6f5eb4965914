import {
  DAILY_CONVERSION_LIMIT_CENTS,
  DOLLAR_REFUND_WINDOW_MINUTES,
  formatAmount,
  MAX_RATE_STEP_PERCENT,
} from '@wallet/domain';
import type { ErrorDefinitions } from './error-definition.ts';

const DAILY_LIMIT = formatAmount(DAILY_CONVERSION_LIMIT_CENTS, 'USD');

export const CONVERSION_ERRORS = {
  rate_unavailable: {
    status: 503,
    en: 'No bitcoin price right now. Convert is paused.',
    es: 'No hay precio de bitcoin ahora. Conversiones en pausa.',
  },
  rate_step_too_large: {
    status: 422,
    en: `That price is more than ${MAX_RATE_STEP_PERCENT}% away from the current rate, so it wasn’t applied.`,
    es: `Ese precio difiere más de ${MAX_RATE_STEP_PERCENT} % de la tasa actual, así que no se aplicó.`,
  },
  conversion_too_small: {
    status: 422,
    en: 'That amount is too small to convert.',
    es: 'Ese monto es muy pequeño para convertirlo.',
  },
  conversion_limit_exceeded: {
    status: 422,
    en: ({ remainingCents = 0 }) =>
      `You can convert up to ${DAILY_LIMIT} a day. You have ${formatAmount(remainingCents, 'USD')} left today.`,
    es: ({ remainingCents = 0 }) =>
      `Puedes convertir hasta ${DAILY_LIMIT} al día. Hoy te quedan ${formatAmount(remainingCents, 'USD')}.`,
  },
  conversion_capacity_exceeded: {
    status: 422,
    en: 'We can’t convert that much right now. No money moved. Try a smaller amount, or try later.',
    es: 'No podemos convertir tanto ahora. No se movió dinero. Prueba con un monto menor o más tarde.',
  },
  quote_not_found: {
    status: 404,
    en: 'This quote is no longer available. No money moved. Refresh it to continue.',
    es: 'Esta cotización ya no está disponible. No se movió dinero. Actualízala para continuar.',
  },
  quote_expired: {
    status: 409,
    en: 'This quote expired. No money moved. Refresh it to continue.',
    es: 'Esta cotización venció. No se movió dinero. Actualízala para continuar.',
  },
  quote_already_used: { status: 409, en: 'This quote was already used.', es: 'Esta cotización ya se usó.' },

  // The values of a transaction's `unconvertedReason`.
  receipt_rate_unavailable: {
    status: 422,
    en: 'There was no bitcoin price when this arrived, so you received it as bitcoin. You can convert it with no fee.',
    es: 'No había precio de bitcoin cuando llegó, así que lo recibiste en bitcoin. Puedes convertirlo sin comisión.',
  },
  receipt_limit_exceeded: {
    status: 422,
    en: `This was over your ${DAILY_LIMIT} daily conversion limit, so you received it as bitcoin.`,
    es: `Superaba tu límite diario de conversión de ${DAILY_LIMIT}, así que lo recibiste en bitcoin.`,
  },
  receipt_capacity_exceeded: {
    status: 422,
    en: 'We couldn’t convert this much when it arrived, so you received it as bitcoin. You can convert it later with no fee.',
    es: 'No pudimos convertir tanto cuando llegó, así que lo recibiste en bitcoin. Puedes convertirlo más tarde sin comisión.',
  },
  receipt_too_small: {
    status: 422,
    en: 'This was worth less than one cent, so you received it as bitcoin.',
    es: 'Valía menos de un centavo, así que lo recibiste en bitcoin.',
  },
  returned_as_bitcoin: {
    status: 422,
    en: `This payment was on its way for more than ${DOLLAR_REFUND_WINDOW_MINUTES} minutes, so what wasn’t spent came back as bitcoin, at the rate you locked. You can convert it with no fee.`,
    es: `Este pago estuvo en camino más de ${DOLLAR_REFUND_WINDOW_MINUTES} minutos, así que lo que no se gastó volvió en bitcoin, a la tasa que fijaste. Puedes convertirlo sin comisión.`,
  },
} satisfies ErrorDefinitions;
