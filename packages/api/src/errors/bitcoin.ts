import { formatAmount } from '@wallet/domain';
import type { ErrorDefinitions } from './error-definition.ts';

/** Errors of Lightning and on-chain requests, and the `failureReason` values of their transactions. */
export const BITCOIN_ERRORS = {
  bitcoin_unavailable: {
    status: 503,
    en: 'Lightning and on-chain payments aren’t available right now. Your money is safe. Try again in a few minutes.',
    es: 'Los pagos por Lightning y en cadena no están disponibles ahora. Tu dinero está seguro. Inténtalo en unos minutos.',
  },
  unsupported_address_type: {
    status: 422,
    en: 'That type of bitcoin address is not supported. Ask the recipient for another address.',
    es: 'Ese tipo de dirección de bitcoin no es compatible. Pide al destinatario otra dirección.',
  },
  send_limit_exceeded: {
    status: 422,
    en: ({ remainingCents = 0 }) =>
      `That’s over your daily limit for outside wallets. You can still send ${formatAmount(remainingCents, 'USD')} today.`,
    es: ({ remainingCents = 0 }) =>
      `Supera tu límite diario para billeteras externas. Hoy aún puedes enviar ${formatAmount(remainingCents, 'USD')}.`,
  },
  invoice_already_paid: { status: 409, en: 'This invoice is already paid.', es: 'Esta factura ya está pagada.' },
  invoice_payment_pending: {
    status: 409,
    en: 'A payment of this invoice is already on its way.',
    es: 'Ya hay un pago en camino para esta factura.',
  },
  invoice_not_payable: {
    status: 422,
    en: 'This invoice can’t be paid from this wallet. Ask the recipient for a new one.',
    es: 'Esta factura no se puede pagar desde esta billetera. Pide una nueva a quien recibirá el pago.',
  },
  invoice_amount_mismatch: {
    status: 422,
    en: 'This invoice is for a different amount, which can’t be changed.',
    es: 'Esta factura es por otro monto, que no se puede cambiar.',
  },
  lightning_no_route: {
    status: 422,
    en: 'We couldn’t find a Lightning route to the recipient within the fee. Try again later, or ask for a bitcoin address.',
    es: 'No encontramos una ruta Lightning al destinatario con esa comisión. Inténtalo más tarde o pide una dirección de bitcoin.',
  },
  lightning_payment_rejected: {
    status: 422,
    en: 'The recipient’s wallet refused the payment. The invoice may be already paid or canceled.',
    es: 'La billetera del destinatario rechazó el pago. Puede que la factura ya esté pagada o cancelada.',
  },
  bitcoin_payment_failed: {
    status: 422,
    en: 'The payment didn’t go through. The amount and the fee are back in your balance.',
    es: 'El pago no se realizó. El monto y la comisión volvieron a tu saldo.',
  },
  amount_below_dust: {
    status: 422,
    en: ({ minimumSats = 0 }) =>
      `The on-chain minimum is ${formatAmount(minimumSats, 'BTC')}. Use Lightning for smaller amounts.`,
    es: ({ minimumSats = 0 }) =>
      `El mínimo en cadena es de ${formatAmount(minimumSats, 'BTC')}. Usa Lightning para montos menores.`,
  },
  too_many_pending_withdrawals: {
    status: 422,
    en: 'Several of your on-chain payments are still confirming. Wait for one to finish, or use Lightning.',
    es: 'Varios de tus pagos en cadena aún se están confirmando. Espera a que termine uno o usa Lightning.',
  },
  fee_changed: {
    status: 409,
    en: 'The network fee is higher than the one you approved. Review the new fee and try again.',
    es: 'La comisión de la red es mayor que la que aprobaste. Revisa la nueva comisión e inténtalo de nuevo.',
  },
  deposit_dropped: {
    status: 422,
    en: 'This payment was replaced by its sender or never confirmed. If it confirms later, we’ll add it to your balance.',
    es: 'Quien envió este pago lo reemplazó, o nunca se confirmó. Si se confirma después, lo sumaremos a tu saldo.',
  },
  deposit_reversed: {
    status: 422,
    en: 'The bitcoin network undid this payment’s confirmations. If it confirms again, we’ll add it back to your balance.',
    es: 'La red bitcoin deshizo las confirmaciones de este pago. Si se confirma de nuevo, volverá a tu saldo.',
  },
} satisfies ErrorDefinitions;
