export const en = {
  title: 'Convert',
  directions: {
    usdToBtc: 'Dollars to bitcoin',
    btcToUsd: 'Bitcoin to dollars',
  },
  convertAll: 'Convert all',
  overDailyLimit: 'You can convert up to {{limit}} a day.',
  input: 'You convert',
  output: 'You get',
  balanceAfter: '{{amount}} after',
  rateLocked: 'Rate locked',
  secondsLeft: '{{seconds}} s left',
  confirm: 'Confirm',
  refresh: 'Refresh quote',
  changeAmount: 'Change amount',
  quoteFailed: 'We couldn’t get a quote',
  authorize: 'To convert {{input}} to {{output}}',
};

export const es: typeof en = {
  title: 'Convertir',
  directions: {
    usdToBtc: 'Dólares a bitcoin',
    btcToUsd: 'Bitcoin a dólares',
  },
  convertAll: 'Usar todo',
  overDailyLimit: 'Puedes convertir hasta {{limit}} al día.',
  input: 'Conviertes',
  output: 'Recibes',
  balanceAfter: 'Tendrás {{amount}}',
  rateLocked: 'Tasa fijada',
  secondsLeft: 'Quedan {{seconds}} s',
  confirm: 'Confirmar',
  refresh: 'Actualizar cotización',
  changeAmount: 'Cambiar el monto',
  quoteFailed: 'No pudimos darte una cotización',
  authorize: 'Para convertir {{input}} a {{output}}',
};
