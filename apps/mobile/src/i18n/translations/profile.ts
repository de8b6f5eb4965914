export const en = {
  title: 'Profile',
  money: 'Money',
  security: 'Security',
  account: 'Account',
  identity: 'Identity',
  language: 'Language',
  deviceLanguage: 'Same as phone',
  signOutMessage: 'Your money stays in your wallet. You’ll need your phone number and PIN to sign in again.',
};

export const es: typeof en = {
  title: 'Perfil',
  money: 'Dinero',
  security: 'Seguridad',
  account: 'Cuenta',
  identity: 'Identidad',
  language: 'Idioma',
  deviceLanguage: 'Igual que el teléfono',
  signOutMessage: 'Tu dinero se queda en tu billetera. Necesitarás tu teléfono y tu PIN para volver a entrar.',
};
