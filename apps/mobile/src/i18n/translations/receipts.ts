export const en = {
  title: 'Receipt',
  fileName: 'receipt-{{id}}.pdf',
  notCompleted: 'This transaction is not completed. This is not proof of payment.',
  issuedAt: 'Issued {{time}} · All times are El Salvador time',
  failed: 'We couldn’t create the receipt. Try again.',
};

export const es: typeof en = {
  title: 'Comprobante',
  fileName: 'comprobante-{{id}}.pdf',
  notCompleted: 'Esta transacción no está completada. Esto no es una prueba de pago.',
  issuedAt: 'Emitido el {{time}} · Hora de El Salvador',
  failed: 'No pudimos crear el comprobante. Inténtalo de nuevo.',
};
