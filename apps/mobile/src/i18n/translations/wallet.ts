export const en = {
  currencies: {
    USD: 'Dollars',
    BTC: 'Bitcoin',
  },
  balanceNames: {
    USD: 'Dollar balance',
    BTC: 'Bitcoin balance',
  },
  rails: {
    internal: 'In-app',
    onchain: 'On-chain',
    lightning: 'Lightning',
  },
  bitcoinOutage: 'Bitcoin payments are paused',
  available: '{{amount}} available',
  payFrom: 'Pay from',
  switchBalance: 'Switch balance',
  switchUnit: '{{amount}}, switch unit',
  enterWithoutRate: { USD: 'No price now. Use dollars', BTC: 'No price now. Use sats' },
  enterAmount: 'Enter an amount',
  offline: 'Offline',
  offlineSince: 'Offline, last updated {{time}}',
  restrictions: {
    offline: 'You’re offline. Reconnect to move money.',
    kycPending: 'We’re checking your ID. You can move money as soon as it’s approved.',
    kycRejected: 'We couldn’t verify your ID. Send it again to start moving money.',
    locked: 'Too many wrong PINs. Payments are locked until {{time}}',
  },
  amountRange: '{{minimum}} to {{maximum}}',
  belowMinimum: 'The minimum is {{amount}}',
  aboveMaximum: 'The maximum is {{amount}}',
};

export const es: typeof en = {
  currencies: {
    USD: 'Dólares',
    BTC: 'Bitcoin',
  },
  balanceNames: {
    USD: 'Saldo en dólares',
    BTC: 'Saldo en bitcoin',
  },
  rails: {
    internal: 'En la app',
    onchain: 'En cadena',
    lightning: 'Lightning',
  },
  bitcoinOutage: 'Pagos con bitcoin en pausa',
  available: '{{amount}} disponibles',
  payFrom: 'Pagar con',
  switchBalance: 'Cambiar de saldo',
  switchUnit: '{{amount}}, cambiar de unidad',
  enterWithoutRate: { USD: 'Sin precio. Usar dólares', BTC: 'Sin precio. Usar sats' },
  enterAmount: 'Ingresa un monto',
  offline: 'Sin conexión',
  offlineSince: 'Sin conexión, última actualización: {{time}}',
  restrictions: {
    offline: 'Sin conexión. Conéctate para mover dinero.',
    kycPending: 'Estamos revisando tu DUI. Podrás mover dinero en cuanto lo aprobemos.',
    kycRejected: 'No pudimos verificar tu DUI. Envíalo de nuevo para mover dinero.',
    locked: 'Demasiados PIN incorrectos. Pagos bloqueados hasta las {{time}}',
  },
  amountRange: 'De {{minimum}} a {{maximum}}',
  belowMinimum: 'El mínimo es {{amount}}',
  aboveMaximum: 'El máximo es {{amount}}',
};
