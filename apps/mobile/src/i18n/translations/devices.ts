export const en = {
  title: 'Devices',
  current: 'This phone',
  others: 'Other devices',
  unnamed: 'Unnamed device',
  signedInAt: 'Signed in {{time}}',
  codeOnly: 'It used a code sent to your number, but can’t see your money without your PIN.',
  revoke: 'Sign out device',
  revokeTitle: 'Sign out {{name}}?',
  revokeMessage: 'It will need a new code and your PIN to get back in.',
  note: 'Don’t recognize a device? Sign it out and change your PIN.',
  noOthers: 'No other device is signed in to your wallet.',
};

export const es: typeof en = {
  title: 'Dispositivos',
  current: 'Este teléfono',
  others: 'Otros dispositivos',
  unnamed: 'Dispositivo sin nombre',
  signedInAt: 'Entró el {{time}}',
  codeOnly: 'Usó un código enviado a tu número, pero no puede ver tu dinero sin tu PIN.',
  revoke: 'Cerrar su sesión',
  revokeTitle: '¿Cerrar la sesión en {{name}}?',
  revokeMessage: 'Necesitará un código nuevo y tu PIN para volver a entrar.',
  note: '¿No reconoces un dispositivo? Cierra su sesión y cambia tu PIN.',
  noOthers: 'Ningún otro dispositivo tiene una sesión en tu billetera.',
};
