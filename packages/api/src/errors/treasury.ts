import type { ErrorDefinitions } from './error-definition.ts';

/** Errors that only treasury operators receive. */
export const TREASURY_ERRORS = {
  rate_input_superseded: {
    status: 409,
    en: 'This price is too old, or a different one has arrived, so it wasn’t confirmed. Review the latest price.',
    es: 'Este precio es muy antiguo o llegó uno distinto, así que no se confirmó. Revisa el último precio.',
  },
  reconciliation_required: {
    status: 409,
    en: 'The database was restored. Run a reconciliation that reaches this rail before you resume it.',
    es: 'Se restauró la base de datos. Ejecuta una conciliación que alcance este canal antes de reanudarlo.',
  },
  difference_not_acknowledged: {
    status: 409,
    en: 'The latest reconciliation didn’t match. Clear its differences or acknowledge them to resume.',
    es: 'La última conciliación no cuadró. Corrige sus diferencias o acéptalas para reanudar.',
  },
  difference_changed: {
    status: 409,
    en: 'This difference has changed or was already corrected. Nothing was booked. Run the reconciliation again.',
    es: 'Esta diferencia cambió o ya se corrigió. No se registró nada. Ejecuta la conciliación de nuevo.',
  },
  difference_needs_support: {
    status: 409,
    en: 'This difference belongs to a user’s payment, so support must resolve it. Nothing was booked.',
    es: 'Esta diferencia pertenece al pago de un usuario, así que debe resolverla soporte. No se registró nada.',
  },
  correction_amount_mismatch: {
    status: 422,
    en: 'A correction must equal its difference. For a refused ATM report, it can also be smaller.',
    es: 'La corrección debe ser igual a la diferencia. Para un reporte de cajero rechazado, también puede ser menor.',
  },
} satisfies ErrorDefinitions;
