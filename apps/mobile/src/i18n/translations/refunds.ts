export const en = {
  title: 'Refund',
  start: 'Refund',
  refundAll: 'Refund all {{amount}}',
  hints: {
    internal: 'It goes straight back to the customer’s wallet.',
    lightning: 'Next, you’ll scan the customer’s Lightning invoice.',
  },
  askForInvoice: 'Ask the customer for a Lightning invoice of {{amount}}, or one with no amount.',
  scanTitle: 'Scan the customer’s invoice',
  customerInvoice: 'Customer’s invoice',
  amountDiffers: 'This invoice isn’t for the {{amount}} you entered. Check the amount.',
  remaining: 'Left of the sale',
  conversion: 'To cover it, we’ll convert {{input}} of the business’s dollars to {{output}}, with no fee.',
  confirm: 'Refund {{amount}}',
  authorize: 'To refund {{amount}}',
  toName: 'Refund to {{name}}',
  fromName: 'Refund from {{name}}',
};

export const es: typeof en = {
  title: 'Reembolso',
  start: 'Reembolsar',
  refundAll: 'Reembolsar todo: {{amount}}',
  hints: {
    internal: 'Vuelve directo a la billetera del cliente.',
    lightning: 'Luego escanearás la factura Lightning del cliente.',
  },
  askForInvoice: 'Pide al cliente una factura Lightning de {{amount}}, o una sin monto.',
  scanTitle: 'Escanea la factura del cliente',
  customerInvoice: 'Factura del cliente',
  amountDiffers: 'Esta factura no es por los {{amount}} que ingresaste. Revisa el monto.',
  remaining: 'Queda de la venta',
  conversion: 'Para cubrirlo, convertiremos {{input}} del negocio a {{output}}, sin comisión.',
  confirm: 'Reembolsar {{amount}}',
  authorize: 'Para reembolsar {{amount}}',
  toName: 'Reembolso a {{name}}',
  fromName: 'Reembolso de {{name}}',
};
