import { groupDigits } from '@wallet/domain';
import { MAX_ATM_FILE_MEGABYTES, MAX_ATM_FILE_ROW_COUNT, MAX_REASON_LENGTH } from '../console-limits.ts';
import { type ErrorDefinitions, formatRetryDelay } from './error-definition.ts';

const MAX_ATM_COUNT = groupDigits(String(MAX_ATM_FILE_ROW_COUNT));

export const CONSOLE_ERRORS = {
  invalid_reason: {
    status: 400,
    en: `Give a reason, in up to ${MAX_REASON_LENGTH} characters.`,
    es: `Escribe un motivo, con ${MAX_REASON_LENGTH} caracteres como máximo.`,
  },
  invalid_user_search: {
    status: 400,
    en: 'Enter a complete phone number, username, national ID or transaction ID.',
    es: 'Escribe un teléfono, usuario, DUI o ID de transacción completo.',
  },
  wallet_already_frozen: {
    status: 409,
    en: 'An operator has already frozen this wallet.',
    es: 'Un operador ya congeló esta billetera.',
  },
  verification_already_requested: {
    status: 409,
    en: 'We already have your business’s document.',
    es: 'Ya recibimos el documento de tu negocio.',
  },
  case_already_decided: {
    status: 409,
    en: 'This case was already decided or withdrawn.',
    es: 'Este caso ya fue resuelto o retirado.',
  },
  canceled_by_support: {
    status: 422,
    en: 'This payment didn’t go through, so our support team canceled it.',
    es: 'Este pago no se completó, así que nuestro equipo de soporte lo canceló.',
  },
  payment_not_overdue: {
    status: 409,
    en: 'This payment has ended or isn’t overdue yet.',
    es: 'Este pago ya terminó o todavía no está atrasado.',
  },
  resolution_already_proposed: {
    status: 409,
    en: 'This payment already has a proposal. Approve or reject that one first.',
    es: 'Este pago ya tiene una propuesta. Apruébala o recházala primero.',
  },
  rail_can_still_pay: {
    status: 409,
    en: 'The network is still processing this payment, so it can’t be closed by hand.',
    es: 'La red sigue procesando este pago, así que no se puede cerrar a mano.',
  },
  release_too_early: {
    status: 409,
    en: (details) => `The last request could still reach the network. Approve again in ${formatRetryDelay(details)}.`,
    es: (details) =>
      `La última solicitud aún podría llegar a la red. Aprueba de nuevo en ${formatRetryDelay(details)}.`,
  },
  atm_report_needs_review: {
    status: 409,
    en: 'This report affects a user’s money. Propose the correction; you can close it once another operator rejects that.',
    es: 'Este reporte afecta el dinero de un usuario. Propón la corrección; podrás cerrarlo si otro operador la rechaza.',
  },
  atm_report_not_correctable: {
    status: 409,
    en: 'Only a finished cash code with a different amount can be corrected.',
    es: 'Solo se puede corregir un código de efectivo terminado y con un monto distinto.',
  },
  erased_user_has_no_account: {
    status: 409,
    en: 'No approved account has this person’s ID number. They must sign up again to get the money.',
    es: 'Ninguna cuenta aprobada tiene el DUI de esta persona. Debe registrarse de nuevo para recibir el dinero.',
  },
  rail_result_differs: {
    status: 409,
    en: 'The network reports a different result or amount for this payment.',
    es: 'La red informa otro resultado u otro monto para este pago.',
  },
  rail_unreachable: {
    status: 503,
    en: 'The network didn’t answer, so it may still pay. Try again when it’s back.',
    es: 'La red no respondió, así que aún podría pagar. Inténtalo cuando vuelva.',
  },
  invalid_settlement_amount: {
    status: 400,
    en: 'Enter what the ATM dispensed or counted. It can’t exceed the withdrawal or the cash limit.',
    es: 'Escribe lo que el cajero entregó o contó. No puede superar el retiro ni el límite de efectivo.',
  },
  preimage_required: {
    status: 400,
    en: 'Enter the 64-character preimage that proves this payment. The recipient has it.',
    es: 'Escribe la preimagen de 64 caracteres que prueba este pago. La tiene quien lo recibió.',
  },
  atm_name_taken: { status: 409, en: 'Another ATM has this name.', es: 'Otro cajero tiene este nombre.' },
  csv_not_utf8: {
    status: 400,
    en: 'This file isn’t UTF-8 text, so its accents would be damaged. In Excel, choose Save As, then “CSV UTF-8”.',
    es: 'El archivo no es texto UTF-8 y sus acentos se dañarían. En Excel, elige Guardar como y luego «CSV UTF-8».',
  },
  csv_malformed: {
    status: 400,
    en: ({ lineNumber }) => `A quotation mark is misplaced or not closed, at or before line ${lineNumber}.`,
    es: ({ lineNumber }) => `Hay una comilla mal puesta o sin cerrar en la línea ${lineNumber} o antes.`,
  },
  csv_missing_column: {
    status: 400,
    en: ({ field }) => `The first row must name the column “${field}”, exactly once.`,
    es: ({ field }) => `La primera fila debe nombrar la columna «${field}», una sola vez.`,
  },
  csv_empty: { status: 400, en: 'This file has no ATMs in it.', es: 'Este archivo no tiene cajeros.' },
  csv_too_large: {
    status: 413,
    en: `A file can have up to ${MAX_ATM_COUNT} ATMs and ${MAX_ATM_FILE_MEGABYTES} MB. Split it and import each part.`,
    es: `Un archivo admite hasta ${MAX_ATM_COUNT} cajeros y ${MAX_ATM_FILE_MEGABYTES} MB. Divídelo e importa cada parte.`,
  },
  csv_invalid_rows: {
    status: 400,
    en: ({ lineNumber }) => `Row ${lineNumber} has an error, so nothing was imported. The preview lists every error.`,
    es: ({ lineNumber }) =>
      `La fila ${lineNumber} tiene un error y no se importó nada. La vista previa los muestra todos.`,
  },
} satisfies ErrorDefinitions;
