export const en = {
  title: 'Data deletion',
  request: 'Request data deletion',
  balanceTitle: 'Withdraw your money first',
  balanceDescription: 'Your balance must be zero before we can delete your data.',
  balanceActions: {
    personal: { USD: 'Withdraw your dollars', BTC: 'Send your bitcoin' },
    business: { USD: 'Withdraw the business’s dollars', BTC: 'Send the business’s bitcoin' },
  },
  openWallet: 'Go to my wallet',
  pendingTitle: 'Something is still pending',
  pendingDescription: 'Wait for the payment or review to finish, and withdraw any money first.',
  openHistory: 'See my history',
  heading: 'Delete your data?',
  description: 'Once it’s erased, this can’t be undone. You can sign up again afterwards.',
  facts: {
    closed: {
      title: 'Your wallet closes now',
      description: 'You’re signed out everywhere and can’t get paid. Stop using your bitcoin addresses.',
    },
    erased: { title: 'We erase your profile', description: 'Your phone number, PIN, devices, ID photos and selfies.' },
    kept: {
      title: 'We keep what the law requires',
      description:
        'Your transactions. Your name, ID details and bank accounts stay with them for {{retentionYears}} years.',
    },
  },
  confirm: 'Delete my data',
  offline: 'Reconnect to send your request.',
  prompt: 'To close your wallet and delete your data',
  requestedTitle: 'We received your request',
  requestedDescription: 'You’re signed out everywhere. We’ll erase your data by {{date}}.',
};

export const es: typeof en = {
  title: 'Eliminación de datos',
  request: 'Solicitar eliminación de datos',
  balanceTitle: 'Primero retira tu dinero',
  balanceDescription: 'Tu saldo debe estar en cero para que podamos eliminar tus datos.',
  balanceActions: {
    personal: { USD: 'Retira tus dólares', BTC: 'Envía tu bitcoin' },
    business: { USD: 'Retira los dólares del negocio', BTC: 'Envía el bitcoin del negocio' },
  },
  openWallet: 'Ir a mi billetera',
  pendingTitle: 'Aún hay algo pendiente',
  pendingDescription: 'Espera a que termine el pago o la revisión, y retira el dinero que quede.',
  openHistory: 'Ver mi historial',
  heading: '¿Eliminar tus datos?',
  description: 'Una vez borrados, no se pueden recuperar. Después podrás registrarte de nuevo.',
  facts: {
    closed: {
      title: 'Tu billetera se cierra hoy',
      description: 'Se cierran tus sesiones y no podrás recibir pagos. Deja de usar tus direcciones bitcoin.',
    },
    erased: { title: 'Borramos tu perfil', description: 'Tu teléfono, PIN, dispositivos, fotos del DUI y selfis.' },
    kept: {
      title: 'Guardamos lo que exige la ley',
      description:
        'Tus transacciones. Tu nombre, los datos de tu DUI y tus cuentas quedan con ellas por {{retentionYears}} años.',
    },
  },
  confirm: 'Eliminar mis datos',
  offline: 'Conéctate para enviar tu solicitud.',
  prompt: 'Para cerrar tu billetera y eliminar tus datos',
  requestedTitle: 'Recibimos tu solicitud',
  requestedDescription: 'Cerramos todas tus sesiones. Borraremos tus datos a más tardar el {{date}}.',
};
