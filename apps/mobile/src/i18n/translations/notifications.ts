export const en = {
  title: 'Notifications',
  allow: 'On this phone',
  offerTitle: 'Know right away',
  offers: {
    kycDecision: 'We can notify you as soon as we’ve checked your ID.',
    payments: 'We can notify you when money arrives or someone signs in.',
  },
  accept: 'Notify me',
  decline: 'No thanks',
  denied: 'Notifications are turned off for this app. Turn them on in Settings.',
  unavailable: 'This version of the app can’t receive notifications.',
  topicsLabel: 'What we tell you about',
  topics: {
    received: { title: 'Money received', description: 'As soon as it’s in your wallet' },
    finished: { title: 'Pending transfers', description: 'When one completes or fails' },
    account: { title: 'Your account', description: 'New sign-ins and your ID check' },
    invites: { title: 'Terminal invites', description: 'When a business adds you as a cashier' },
  },
};

export const es: typeof en = {
  title: 'Notificaciones',
  allow: 'En este teléfono',
  offerTitle: 'Entérate al instante',
  offers: {
    kycDecision: 'Podemos avisarte en cuanto revisemos tu DUI.',
    payments: 'Podemos avisarte cuando recibas dinero o alguien inicie sesión.',
  },
  accept: 'Avísenme',
  decline: 'No, gracias',
  denied: 'Las notificaciones están desactivadas para esta app. Actívalas en Ajustes.',
  unavailable: 'Esta versión de la app no puede recibir notificaciones.',
  topicsLabel: 'De qué te avisamos',
  topics: {
    received: { title: 'Dinero recibido', description: 'En cuanto llega a tu billetera' },
    finished: { title: 'Envíos pendientes', description: 'Cuando se completan o fallan' },
    account: { title: 'Tu cuenta', description: 'Sesiones nuevas y la revisión de tu DUI' },
    invites: { title: 'Invitaciones a terminales', description: 'Cuando un negocio te invita a cobrar' },
  },
};
