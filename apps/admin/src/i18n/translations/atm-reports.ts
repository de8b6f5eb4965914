export const en = {
  title: 'Refused ATM reports',
  description:
    'A machine reported cash that the ledger couldn’t accept. Check its journal, then correct or close the report.',
  empty: { title: 'No refused reports', description: 'A report appears here if it contradicts the ledger.' },
  reported: 'ATM reported',
  booked: 'Ledger booked',
  difference: 'Difference',
  received: 'Received',
  stillPending: 'Still pending',
  unknownClaim: 'Unknown claim',
  openAccount: 'View account',
  openPayment: 'Resolve the payment',
  correctionSummary: 'Correct {{booked}} to {{reported}}',
  creditEffect: '{{type}} at {{atmName}}: a correction gives the user {{amount}}.',
  debitEffect: '{{type}} at {{atmName}}: a correction charges the user {{amount}}.',
  correction: {
    title: 'Propose correction',
    description: '{{effect}} Nothing changes until a second operator approves.',
    submit: 'Send for approval',
    success: 'Sent to a second operator',
  },
  closure: {
    title: 'Close the report of {{atmName}}?',
    description: 'It leaves the queue, and no money moves.',
    submit: 'Close report',
    success: 'Report closed',
  },
};

export const es: typeof en = {
  title: 'Reportes de cajero rechazados',
  description:
    'Un cajero reportó efectivo que el libro mayor no pudo aceptar. Revisa su diario y corrige o cierra el reporte.',
  empty: { title: 'No hay reportes rechazados', description: 'Un reporte aparece aquí si contradice al libro mayor.' },
  reported: 'El cajero reportó',
  booked: 'Registrado',
  difference: 'Diferencia',
  received: 'Recibido',
  stillPending: 'Sigue pendiente',
  unknownClaim: 'Canje desconocido',
  openAccount: 'Ver cuenta',
  openPayment: 'Resolver el pago',
  correctionSummary: 'Corregir de {{booked}} a {{reported}}',
  creditEffect: '{{type}} en {{atmName}}: la corrección le abona {{amount}} al usuario.',
  debitEffect: '{{type}} en {{atmName}}: la corrección le cobra {{amount}} al usuario.',
  correction: {
    title: 'Proponer corrección',
    description: '{{effect}} Nada cambia hasta que la apruebe un segundo operador.',
    submit: 'Enviar a aprobación',
    success: 'Enviada a un segundo operador',
  },
  closure: {
    title: '¿Cerrar el reporte de {{atmName}}?',
    description: 'Sale de la lista y no se mueve dinero.',
    submit: 'Cerrar reporte',
    success: 'Reporte cerrado',
  },
};
