export const en = {
  title: 'Services',
  description: 'Pausing a service stops new payments and shows users your message. Payments already sent still finish.',
  service: 'Service',
  message: 'Message to users',
  running: 'Running',
  paused: 'Paused',
  services: {
    internal: { name: 'In-app payments', scope: 'Between wallets, including dollar charges' },
    onchain: { name: 'On-chain payments', scope: 'Bitcoin sends and new addresses' },
    lightning: { name: 'Lightning payments', scope: 'Sends, new invoices and charges' },
    bank: { name: 'Bank transfers', scope: 'Deposits and withdrawals' },
    atm: { name: 'ATM service', scope: 'New and unused cash codes' },
    tax: { name: 'Tax payments', scope: 'Lookups and payments by businesses' },
    conversion: { name: 'Conversions', scope: 'Between dollars and bitcoin' },
  },
  spanishMessage: 'Message in Spanish',
  englishMessage: 'Message in English (optional)',
  englishMessageHint: 'Without it, everyone sees the Spanish one.',
  preview: 'Users will read',
  editMessage: 'Edit message',
  pause: {
    title: 'Pause “{{name}}”?',
    description: 'It stops for every user at once. Tell them why, and when to try again.',
    submit: 'Pause',
    success: 'Paused “{{name}}”',
  },
  edit: {
    title: 'Message for “{{name}}”',
    description: 'The service stays paused.',
    submit: 'Save message',
    success: 'Message saved',
  },
  resume: {
    title: 'Resume “{{name}}”?',
    description: 'It opens for every user at once.',
    submit: 'Resume',
    success: 'Resumed “{{name}}”',
  },
  acknowledgement: {
    description:
      'The ledger hasn’t matched since the database was restored, so a payment could be sent twice. Explain why it’s safe to resume.',
    submit: 'Resume anyway',
  },
  restore: {
    title: 'Paused after a database restore',
    description: 'Run a reconciliation before you resume these services.',
    action: 'Reconciliation',
  },
};

export const es: typeof en = {
  title: 'Servicios',
  description:
    'Una pausa detiene los pagos nuevos y muestra tu mensaje a los usuarios. Los pagos ya enviados sí terminan.',
  service: 'Servicio',
  message: 'Mensaje a los usuarios',
  running: 'Activo',
  paused: 'En pausa',
  services: {
    internal: { name: 'Pagos en la app', scope: 'Entre billeteras, incluidos los cobros en dólares' },
    onchain: { name: 'Pagos en cadena', scope: 'Envíos de bitcoin y direcciones nuevas' },
    lightning: { name: 'Pagos por Lightning', scope: 'Envíos, facturas nuevas y cobros' },
    bank: { name: 'Transferencias bancarias', scope: 'Depósitos y retiros' },
    atm: { name: 'Servicio de cajeros', scope: 'Códigos de efectivo nuevos y sin usar' },
    tax: { name: 'Pagos de impuestos', scope: 'Consultas y pagos de los negocios' },
    conversion: { name: 'Conversiones', scope: 'Entre dólares y bitcoin' },
  },
  spanishMessage: 'Mensaje en español',
  englishMessage: 'Mensaje en inglés (opcional)',
  englishMessageHint: 'Si lo omites, todos verán el mensaje en español.',
  preview: 'Los usuarios leerán',
  editMessage: 'Editar mensaje',
  pause: {
    title: '¿Pausar “{{name}}”?',
    description: 'Se detiene de inmediato para todos. Explícales por qué y cuándo volver a intentarlo.',
    submit: 'Pausar',
    success: 'Pausaste “{{name}}”',
  },
  edit: {
    title: 'Mensaje de “{{name}}”',
    description: 'El servicio sigue en pausa.',
    submit: 'Guardar mensaje',
    success: 'Mensaje guardado',
  },
  resume: {
    title: '¿Reanudar “{{name}}”?',
    description: 'Se habilita de inmediato para todos.',
    submit: 'Reanudar',
    success: 'Reanudaste “{{name}}”',
  },
  acknowledgement: {
    description:
      'El libro mayor no cuadra desde que se restauró la base de datos y un pago podría repetirse. Explica por qué es seguro reanudar.',
    submit: 'Reanudar de todos modos',
  },
  restore: {
    title: 'En pausa tras restaurar la base de datos',
    description: 'Ejecuta una conciliación antes de reanudar estos servicios.',
    action: 'Conciliación',
  },
};
