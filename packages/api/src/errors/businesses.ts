import {
  formatAmount,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_LEGAL_NAME_LENGTH,
  MAX_SALES_RANGE_DAYS,
  MAX_TERMINAL_COUNT,
} from '@wallet/domain';
import type { ErrorDefinitions } from './error-definition.ts';

/** Errors of businesses, terminals, charges, sales and refunds. */
export const BUSINESS_ERRORS = {
  invalid_legal_name: {
    status: 400,
    en: `Enter the legal name, in up to ${MAX_LEGAL_NAME_LENGTH} characters.`,
    es: `Escribe la razón social, con ${MAX_LEGAL_NAME_LENGTH} caracteres como máximo.`,
  },
  invalid_display_name: {
    status: 400,
    en: `Enter a name of up to ${MAX_DISPLAY_NAME_LENGTH} characters.`,
    es: `Escribe un nombre de hasta ${MAX_DISPLAY_NAME_LENGTH} caracteres.`,
  },
  business_already_exists: { status: 409, en: 'You already have a business.', es: 'Ya tienes un negocio.' },
  business_required: {
    status: 403,
    en: 'Only a business can do this. Create or open your business first.',
    es: 'Solo un negocio puede hacer esto. Primero crea o abre tu negocio.',
  },
  terminal_limit_exceeded: {
    status: 422,
    en: `A business can have up to ${MAX_TERMINAL_COUNT} terminals. Remove one first.`,
    es: `Un negocio puede tener hasta ${MAX_TERMINAL_COUNT} terminales. Primero elimina una.`,
  },
  invite_not_sent: {
    status: 503,
    en: 'The terminal is assigned, but we couldn’t send the text. Ask your employee to sign in with that number.',
    es: 'La terminal quedó asignada, pero no pudimos enviar el mensaje. Pide a tu empleado que entre con ese número.',
  },
  terminal_not_selected: { status: 403, en: 'Choose a terminal first.', es: 'Primero elige una terminal.' },
  terminal_suspended: {
    status: 403,
    en: 'This terminal is suspended. Ask the owner to reactivate it.',
    es: 'Esta terminal está suspendida. Pide al dueño que la reactive.',
  },
  terminal_removed: {
    status: 403,
    en: 'This terminal is no longer assigned to you.',
    es: 'Esta terminal ya no está asignada a ti.',
  },
  lightning_charge_unavailable: {
    status: 503,
    en: 'No bitcoin price right now, so Lightning is paused. Charge in dollars.',
    es: 'No hay precio de bitcoin ahora, así que Lightning está en pausa. Cobra en dólares.',
  },
  lightning_charge_limit_exceeded: {
    status: 422,
    en: 'We can’t take that much by Lightning right now. Charge in dollars.',
    es: 'No podemos aceptar tanto por Lightning ahora. Cobra en dólares.',
  },
  charge_not_found: {
    status: 404,
    en: 'We couldn’t find this charge. Ask the cashier for a new code.',
    es: 'No encontramos este cobro. Pide un código nuevo en caja.',
  },
  invalid_date_range: {
    status: 400,
    en: `Choose a range of 1 to ${MAX_SALES_RANGE_DAYS} days, with the earlier date first.`,
    es: `Elige un rango de 1 a ${MAX_SALES_RANGE_DAYS} días, con la fecha más antigua primero.`,
  },
  refund_exceeds_sale: {
    status: 422,
    en: ({ remainingCents = 0 }) => `That’s more than the ${formatAmount(remainingCents, 'USD')} left to refund.`,
    es: ({ remainingCents = 0 }) => `Supera los ${formatAmount(remainingCents, 'USD')} que quedan por reembolsar.`,
  },
  refund_invoice_required: {
    status: 422,
    en: 'This customer paid from another wallet. Ask them for a Lightning invoice.',
    es: 'Este cliente pagó desde otra billetera. Pídele una factura Lightning.',
  },
  refund_invoice_not_allowed: {
    status: 422,
    en: 'This customer paid in the app, so the refund goes straight back to their wallet.',
    es: 'Este cliente pagó en la app, así que el reembolso vuelve directo a su billetera.',
  },
} satisfies ErrorDefinitions;
