export const en = {
  title: 'Deletion requests',
  erasedAccount: 'Erased account',
  requested: 'Requested',
  overdue: 'Overdue',
  hasBalance: 'Money arrived',
  ready: 'Ready to erase',
  open: {
    tab: 'Open requests',
    description: 'Each request is due in 20 business days. The oldest is first.',
    dateHeader: 'Due',
    empty: { title: 'No open requests', description: 'A request appears here when a user asks to delete their data.' },
  },
  erased: {
    tab: 'Erased, with money',
    description: 'Money reached these accounts after their erasure. Return it once its owner has a new account.',
    dateHeader: 'Erased',
    empty: { title: 'Nothing to return', description: 'An erased account appears here if a deposit reaches it later.' },
  },
  erasure: {
    title: 'Erase the data of {{name}}?',
    description:
      'This permanently erases their phone number, PIN, devices and photos. The records that the law requires are kept.',
    submit: 'Erase data',
    success: 'Data erased',
  },
  cancellation: {
    title: 'Reopen the account of {{name}}?',
    description: 'This cancels the request. They can sign in again, withdraw any money and make a new request.',
    submit: 'Reopen account',
    success: 'Account reopened',
  },
  balanceReturn: {
    title: 'Return {{amount}}?',
    description: 'The whole balance moves to the approved account that has the same national ID.',
    submit: 'Return money',
    success: 'Money returned',
  },
};

export const es: typeof en = {
  title: 'Solicitudes de eliminación',
  erasedAccount: 'Cuenta borrada',
  requested: 'Solicitada',
  overdue: 'Vencida',
  hasBalance: 'Recibió dinero',
  ready: 'Lista para borrar',
  open: {
    tab: 'Abiertas',
    description: 'Cada solicitud vence a los 20 días hábiles. La más antigua va primero.',
    dateHeader: 'Vence',
    empty: {
      title: 'No hay solicitudes abiertas',
      description: 'Aparecerán aquí cuando un usuario pida eliminar sus datos.',
    },
  },
  erased: {
    tab: 'Borradas, con dinero',
    description: 'Estas cuentas recibieron dinero después de borrarse. Devuélvelo cuando su dueño tenga otra cuenta.',
    dateHeader: 'Borrada',
    empty: {
      title: 'Nada que devolver',
      description: 'Una cuenta borrada aparece aquí si después le llega un depósito.',
    },
  },
  erasure: {
    title: '¿Borrar los datos de {{name}}?',
    description:
      'Se borran para siempre su teléfono, PIN, dispositivos y fotos. Se conservan los registros que exige la ley.',
    submit: 'Borrar datos',
    success: 'Datos borrados',
  },
  cancellation: {
    title: '¿Reabrir la cuenta de {{name}}?',
    description: 'Se cancela la solicitud. Podrá volver a entrar, retirar su dinero y hacer una solicitud nueva.',
    submit: 'Reabrir cuenta',
    success: 'Cuenta reabierta',
  },
  balanceReturn: {
    title: '¿Devolver {{amount}}?',
    description: 'Todo el saldo pasa a la cuenta aprobada que tiene el mismo DUI.',
    submit: 'Devolver dinero',
    success: 'Dinero devuelto',
  },
};
