export const en = {
  title: 'Redeem code',
  confirm: 'Receive this money',
  changeAmount: 'Change amount',
  failed: 'We couldn’t redeem this',
  empty: { title: 'Nothing to redeem', description: 'This code from {{name}} has no money left.' },
  waiting: {
    title: 'On its way to you',
    description: '{{name}} is sending it. You can leave: we’ll add the money to your balance.',
  },
  expired: {
    title: 'The money didn’t arrive',
    description: '{{name}} didn’t send it in time. Scan the code again, or ask whoever gave it to you.',
  },
};

export const es: typeof en = {
  title: 'Canjear código',
  confirm: 'Recibir este dinero',
  changeAmount: 'Cambiar monto',
  failed: 'No pudimos canjearlo',
  empty: { title: 'No hay nada que canjear', description: 'Este código de {{name}} ya no tiene dinero.' },
  waiting: {
    title: 'Viene en camino',
    description: '{{name}} lo está enviando. Puedes salir: sumaremos el dinero a tu saldo.',
  },
  expired: {
    title: 'El dinero no llegó',
    description: '{{name}} no lo envió a tiempo. Escanea el código de nuevo o consulta a quien te lo dio.',
  },
};
