export const en = {
  title: 'History',
  emptyTitle: 'No activity yet',
  emptyDescription: 'Payments you send and receive will show up here.',
  receiveMoney: 'Receive money',
  noMatchesTitle: 'Nothing matches',
  noMatchesDescription: 'Try another word, or remove a filter.',
  clearFilters: 'Clear filters',
  removeFilter: 'Remove filter: {{label}}',
  search: 'Name or note',
  statement: {
    open: 'Export statement',
    personal: {
      title: 'Export a statement',
      description: 'Every transaction with your balance after it, in a file that opens in any spreadsheet.',
      filePrefix: 'statement',
    },
    business: {
      title: 'Export a business statement',
      description:
        'Every transaction with its terminal, cashier and the balance after it, in a file that opens in any spreadsheet.',
      filePrefix: 'business-statement',
    },
    export: 'Export CSV',
    offline: 'You’re offline. Reconnect to export.',
    failed: 'We couldn’t get your statement. Try again.',
  },
  all: 'All',
  filterNames: {
    currency: 'Currency',
    type: 'Type',
    period: 'Date',
  },
  filterValues: {
    USD: 'Dollars',
    BTC: 'Bitcoin',
    sent: 'Sent',
    received: 'Received',
    conversions: 'Conversions',
    deposits: 'Deposits',
    withdrawals: 'Withdrawals',
  },
};

export const es: typeof en = {
  title: 'Historial',
  emptyTitle: 'Aún no hay actividad',
  emptyDescription: 'Los pagos que envíes y recibas aparecerán aquí.',
  receiveMoney: 'Recibir dinero',
  noMatchesTitle: 'Sin resultados',
  noMatchesDescription: 'Prueba con otra palabra o quita un filtro.',
  clearFilters: 'Quitar filtros',
  removeFilter: 'Quitar filtro: {{label}}',
  search: 'Nombre o nota',
  statement: {
    open: 'Exportar estado de cuenta',
    personal: {
      title: 'Estado de cuenta',
      description: 'Cada transacción con tu saldo, en un archivo para Excel u otra hoja de cálculo.',
      filePrefix: 'estado-de-cuenta',
    },
    business: {
      title: 'Estado de cuenta del negocio',
      description:
        'Cada transacción con su terminal, quién cobró y el saldo, en un archivo para Excel u otra hoja de cálculo.',
      filePrefix: 'estado-de-cuenta-negocio',
    },
    export: 'Exportar CSV',
    offline: 'Sin conexión. Conéctate para exportar.',
    failed: 'No pudimos obtener tu estado de cuenta. Inténtalo de nuevo.',
  },
  all: 'Todo',
  filterNames: {
    currency: 'Moneda',
    type: 'Tipo',
    period: 'Fecha',
  },
  filterValues: {
    USD: 'Dólares',
    BTC: 'Bitcoin',
    sent: 'Enviados',
    received: 'Recibidos',
    conversions: 'Conversiones',
    deposits: 'Depósitos',
    withdrawals: 'Retiros',
  },
};
