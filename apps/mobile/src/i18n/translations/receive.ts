export const en = {
  title: 'Receive',
  description: 'Get paid in dollars or bitcoin, for free',
  qrCode: 'QR code to pay @{{username}}',
  waiting: 'Waiting for payment',
  offline: 'Your code works while you’re offline',
  received: 'You received {{amount}}',
  fromName: 'From {{name}}',
};

export const es: typeof en = {
  title: 'Recibir',
  description: 'Recibe dólares o bitcoin, gratis',
  qrCode: 'Código QR para pagar a @{{username}}',
  waiting: 'Esperando el pago',
  offline: 'Tu código funciona aunque no tengas conexión',
  received: 'Recibiste {{amount}}',
  fromName: 'De {{name}}',
};
