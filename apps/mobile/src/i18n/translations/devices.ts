export const en = {
  title: 'Devices',
  current: 'This phone',
  others: 'Other devices',
  unnamed: 'Unnamed device',
  signedInAt: 'Signed in {{time}}',
  codeOnly: 'It hasn’t entered your PIN, so it can’t see your money. If it isn’t yours, sign it out.',
  revoke: 'Sign out device',
  offline: 'Reconnect to sign it out.',
  authorizeRevocation: 'To sign out {{name}}',
  note: 'Don’t recognize a device? Sign it out and change your PIN.',
  noOthers: 'No other device is signed in to your wallet.',
};

export const es: typeof en = {
  title: 'Dispositivos',
  current: 'Este teléfono',
  others: 'Otros dispositivos',
  unnamed: 'Dispositivo sin nombre',
  signedInAt: 'Inició sesión el {{time}}',
  codeOnly: 'No ha ingresado tu PIN, así que no ve tu dinero. Si no es tuyo, cierra su sesión.',
  revoke: 'Cerrar su sesión',
  offline: 'Conéctate para cerrar su sesión.',
  authorizeRevocation: 'Para cerrar la sesión en {{name}}',
  note: '¿No reconoces un dispositivo? Cierra su sesión y cambia tu PIN.',
  noOthers: 'Tu billetera no está abierta en ningún otro dispositivo.',
};
