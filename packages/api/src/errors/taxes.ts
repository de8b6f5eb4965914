import { MAX_FORM_NUMBER_LENGTH, MIN_FORM_NUMBER_LENGTH } from '@wallet/domain';
import type { ErrorDefinitions } from './error-definition.ts';

/** Errors of tax requests, and the `failureReason` values of their transactions. */
export const TAX_ERRORS = {
  invalid_tax_id: {
    status: 400,
    en: 'That tax ID isn’t valid. Enter a 14-digit NIT or a 9-digit DUI.',
    es: 'Escribe un NIT válido de 14 dígitos o un DUI de 9.',
  },
  tax_id_in_use: {
    status: 409,
    en: 'Another verified business has this tax ID.',
    es: 'Otro negocio verificado tiene este NIT.',
  },
  invalid_tax_form_number: {
    status: 400,
    en: `A form number has ${MIN_FORM_NUMBER_LENGTH} to ${MAX_FORM_NUMBER_LENGTH} digits or letters.`,
    es: `Un número de formulario tiene de ${MIN_FORM_NUMBER_LENGTH} a ${MAX_FORM_NUMBER_LENGTH} dígitos o letras.`,
  },
  invalid_tax_period: {
    status: 400,
    en: 'Enter the month and the year, like 12/2026.',
    es: 'Escribe el mes y el año, por ejemplo 12/2026.',
  },
  tax_form_not_found: {
    status: 404,
    en: 'The tax authority has no such form for your tax ID. Check the number and the period.',
    es: 'La autoridad tributaria no tiene ese formulario para tu NIT. Revisa el número y el período.',
  },
  tax_form_already_paid: {
    status: 409,
    en: 'This form is already paid for that period.',
    es: 'Este formulario ya está pagado para ese período.',
  },
  tax_payment_pending: {
    status: 409,
    en: 'A payment of this form is already on its way.',
    es: 'Ya hay un pago en camino para este formulario.',
  },
  tax_amount_changed: {
    status: 409,
    en: 'The amount due has changed, so nothing was paid. Review the new amount.',
    es: 'El monto a pagar cambió, así que no se pagó nada. Revisa el nuevo monto.',
  },
  tax_payment_rejected: {
    status: 422,
    en: 'The tax authority rejected this payment. The money is in your dollar balance.',
    es: 'La autoridad tributaria rechazó este pago. El dinero está en tu saldo en dólares.',
  },
  tax_authority_unavailable: {
    status: 503,
    en: 'We can’t reach the tax authority right now. No money moved. Try again in a few minutes.',
    es: 'No podemos comunicarnos con la autoridad tributaria. No se movió dinero. Inténtalo en unos minutos.',
  },
} satisfies ErrorDefinitions;
