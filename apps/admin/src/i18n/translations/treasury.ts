export const en = {
  title: 'Treasury',
  description: 'The rate at which users convert, and the inventory that they convert against.',
  rate: {
    title: 'Exchange rate',
    unit: 'Price of 1 BTC',
    updated: 'Updated',
    current: 'Current',
    stale: 'Stale · conversions are off',
    chartPeriod: 'Last 24 hours',
    range: 'Low {{low}} · High {{high}}',
    empty: { title: 'No price yet', description: 'Set a standing price to open conversions.' },
  },
  inventory: {
    title: 'Inventory',
    netPurchases: 'Users’ net purchases this hour',
    netSales: 'Users’ net sales this hour',
    limitUsage: '{{amount}} of {{limit}}',
  },
  largeStep: {
    title: 'A price of {{price}} ({{change}}) is on hold',
    description: 'It moved more than {{percent}}%. Conversions are off until you confirm it or a closer price arrives.',
  },
  confirmation: {
    title: 'Confirm {{price}} per bitcoin?',
    description:
      'That’s {{change}} from {{previousPrice}}. Users can convert at this price at once, so check the market first.',
    submit: 'Confirm price',
    success: 'Price confirmed',
  },
  price: {
    title: 'Set standing price',
    description:
      'Users convert at this price for up to 5 minutes; without a newer one, conversions then stop. A step of more than {{percent}}% waits for confirmation.',
    submit: 'Set price',
    success: 'Price set',
  },
  currentPrice: 'The current price is {{previousPrice}}.',
  priceChange: '{{change}} from {{previousPrice}}',
  funding: {
    title: 'Record funding',
    description: 'Books money that has already entered or left the bank account or the node. It doesn’t move any.',
    direction: 'Type',
    currency: 'Currency',
    submit: 'Record entry',
    success: 'Funding recorded',
  },
  inputs: {
    title: 'Price inputs',
    source: 'Source',
    price: 'Price',
    applied: 'Applied',
    held: 'Not applied',
    sources: { standingPrice: 'Standing price', trade: 'Trade', confirmation: 'Confirmed step' },
    empty: { title: 'No inputs yet', description: 'Standing prices and trades appear here.' },
  },
  entries: {
    title: 'Funding entries',
    entry: 'Entry',
    treasuryApi: 'Treasury API',
    types: { deposit: 'Deposit', withdraw: 'Withdrawal' },
    empty: { title: 'No funding yet', description: 'Record one in each currency so that users can convert.' },
  },
};

export const es: typeof en = {
  title: 'Tesorería',
  description: 'La tasa a la que convierten los usuarios y el inventario que respalda sus conversiones.',
  rate: {
    title: 'Tasa de cambio',
    unit: 'Precio de 1 BTC',
    updated: 'Actualizado',
    current: 'Vigente',
    stale: 'Desactualizada · sin conversiones',
    chartPeriod: 'Últimas 24 horas',
    range: 'Mínimo {{low}} · Máximo {{high}}',
    empty: { title: 'Aún no hay precio', description: 'Fija un precio para habilitar las conversiones.' },
  },
  inventory: {
    title: 'Inventario',
    netPurchases: 'Compras netas de usuarios esta hora',
    netSales: 'Ventas netas de usuarios esta hora',
    limitUsage: '{{amount}} de {{limit}}',
  },
  largeStep: {
    title: 'Hay un precio de {{price}} ({{change}}) en espera',
    description:
      'Varió más de {{percent}}%. No hay conversiones hasta que lo confirmes o llegue un precio más cercano.',
  },
  confirmation: {
    title: '¿Confirmar {{price}} por bitcoin?',
    description:
      'Es {{change}} frente a {{previousPrice}}. Se podrá convertir a este precio de inmediato: revisa antes el mercado.',
    submit: 'Confirmar precio',
    success: 'Precio confirmado',
  },
  price: {
    title: 'Fijar precio',
    description:
      'Se convierte a este precio por un máximo de 5 minutos; si no llega otro, las conversiones se detienen. Un salto de más de {{percent}}% espera confirmación.',
    submit: 'Aplicar precio',
    success: 'Precio fijado',
  },
  currentPrice: 'El precio actual es {{previousPrice}}.',
  priceChange: '{{change}} frente a {{previousPrice}}',
  funding: {
    title: 'Registrar fondeo',
    description: 'Registra dinero que ya entró o salió de la cuenta bancaria o del nodo. No mueve nada.',
    direction: 'Tipo',
    currency: 'Moneda',
    submit: 'Registrar',
    success: 'Fondeo registrado',
  },
  inputs: {
    title: 'Precios recibidos',
    source: 'Origen',
    price: 'Precio',
    applied: 'Aplicado',
    held: 'No aplicado',
    sources: { standingPrice: 'Precio fijado', trade: 'Operación', confirmation: 'Salto confirmado' },
    empty: { title: 'Aún no hay precios', description: 'Aquí aparecen los precios fijados y las operaciones.' },
  },
  entries: {
    title: 'Fondeos',
    entry: 'Movimiento',
    treasuryApi: 'API de tesorería',
    types: { deposit: 'Aporte', withdraw: 'Retiro' },
    empty: { title: 'Aún no hay fondeos', description: 'Registra uno en cada moneda para que se pueda convertir.' },
  },
};
