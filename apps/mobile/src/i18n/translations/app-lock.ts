export const en = {
  description: 'To open your wallet',
  offlineDescription:
    'We can’t check your PIN right now. Use this phone’s face, fingerprint or passcode to see your saved balances.',
  noScreenLock: 'Reconnect to enter your PIN. To open your wallet offline, set a screen lock in this phone’s settings.',
  unlockOffline: 'Unlock with this phone',
  checkFailed: 'Your phone didn’t confirm it’s you. Try again.',
};

export const es: typeof en = {
  description: 'Para abrir tu billetera',
  offlineDescription:
    'Ahora no podemos revisar tu PIN. Usa el rostro, la huella o el código de este teléfono para ver tus saldos guardados.',
  noScreenLock:
    'Conéctate para ingresar tu PIN. Para abrir tu billetera sin conexión, activa el bloqueo de pantalla de este teléfono.',
  unlockOffline: 'Abrir con este teléfono',
  checkFailed: 'Tu teléfono no confirmó que eres tú. Inténtalo de nuevo.',
};
