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
  openAccount: 'Open account',
  correctionSummary: 'Correct {{booked}} to {{reported}}',
  correctionEffect: 'The difference is booked to the user’s balance.',
  correction: {
    title: 'Propose correction',
    description:
      'Once a second operator approves, the user’s balance reflects {{reported}} in cash instead of {{booked}}.',
    submit: 'Send for approval',
    success: 'Sent to a second operator',
  },
  closure: {
    title: 'Close this report?',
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
  openAccount: 'Abrir cuenta',
  correctionSummary: 'Corregir de {{booked}} a {{reported}}',
  correctionEffect: 'La diferencia se registra en el saldo del usuario.',
  correction: {
    title: 'Proponer corrección',
    description:
      'Cuando la apruebe otro operador, el saldo del usuario reflejará {{reported}} en efectivo en vez de {{booked}}.',
    submit: 'Enviar a aprobación',
    success: 'Enviada a un segundo operador',
  },
  closure: {
    title: '¿Cerrar este reporte?',
    description: 'Sale de la lista y no se mueve dinero.',
    submit: 'Cerrar reporte',
    success: 'Reporte cerrado',
  },
};
