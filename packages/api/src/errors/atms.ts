import { CASH_DENOMINATION_CENTS, formatAmount, MAX_ACTIVE_DEPOSIT_CODE_COUNT, MAX_CASH_CENTS } from '@wallet/domain';
import type { ErrorDefinitions } from './error-definition.ts';

const DENOMINATION = `$${CASH_DENOMINATION_CENTS / 100}`;
const MAX_CASH = formatAmount(MAX_CASH_CENTS, 'USD');

export const ATM_ERRORS = {
  cash_amount_not_multiple: {
    status: 400,
    en: `The amount must be a multiple of ${DENOMINATION}.`,
    es: `El monto debe ser múltiplo de ${DENOMINATION}.`,
  },
  cash_amount_too_large: {
    status: 400,
    en: `One code can be for up to ${MAX_CASH}.`,
    es: `Un código puede ser de hasta ${MAX_CASH}.`,
  },
  too_many_cash_codes: {
    status: 422,
    en: `You already have ${MAX_ACTIVE_DEPOSIT_CODE_COUNT} active deposit codes. Use or cancel one first.`,
    es: `Ya tienes ${MAX_ACTIVE_DEPOSIT_CODE_COUNT} códigos de depósito activos. Usa o cancela uno primero.`,
  },
  atm_out_of_service: {
    status: 422,
    en: 'This ATM is out of service. Choose another one.',
    es: 'Este cajero está fuera de servicio. Elige otro.',
  },
  atms_paused: {
    status: 422,
    en: 'ATMs are paused, and no money moved. The app shows the reason.',
    es: 'Los cajeros están en pausa y no se movió dinero. La app muestra el motivo.',
  },
  atm_out_of_cash: {
    status: 422,
    en: 'This ATM is out of cash. It only takes deposits.',
    es: 'Este cajero no tiene efectivo. Solo recibe depósitos.',
  },
  cash_code_not_active: {
    status: 409,
    en: 'This code can’t be canceled. It has expired or an ATM has accepted it.',
    es: 'Este código ya no se puede cancelar. Venció o un cajero ya lo aceptó.',
  },
  wrong_cash_code: {
    status: 422,
    en: 'That code and phone number don’t work at this ATM. Check them in the app.',
    es: 'Ese código y ese teléfono no sirven en este cajero. Revísalos en la app.',
  },
  atm_report_too_large: {
    status: 422,
    en: 'The reported amount is more than this code allows.',
    es: 'El monto reportado supera lo que permite este código.',
  },
  atm_report_conflict: {
    status: 409,
    en: 'A different result was already reported for this code.',
    es: 'Ya se reportó un resultado distinto para este código.',
  },
  atm_withdrawal_failed: {
    status: 422,
    en: 'The ATM couldn’t give you the cash, so the money is back in your balance. Try another ATM.',
    es: 'El cajero no pudo darte el efectivo, así que el dinero volvió a tu saldo. Prueba en otro cajero.',
  },
  atm_deposit_failed: {
    status: 422,
    en: 'The ATM didn’t take any cash, so your balance didn’t change. Try another ATM.',
    es: 'El cajero no recibió efectivo, así que tu saldo no cambió. Prueba en otro cajero.',
  },
} satisfies ErrorDefinitions;
