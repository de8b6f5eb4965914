export const en = {
  names: {
    today: 'Today',
    yesterday: 'Yesterday',
    lastSevenDays: 'Last 7 days',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    thisYear: 'This year',
  },
  custom: 'Other dates',
  fromDate: 'First day (day/month/year)',
  toDate: 'Last day (day/month/year)',
  apply: 'Show these dates',
  invalidDate: 'Enter both dates as day/month/year, like 31/12/2026.',
};

export const es: typeof en = {
  names: {
    today: 'Hoy',
    yesterday: 'Ayer',
    lastSevenDays: 'Últimos 7 días',
    thisMonth: 'Este mes',
    lastMonth: 'El mes pasado',
    thisYear: 'Este año',
  },
  custom: 'Otras fechas',
  fromDate: 'Desde (día/mes/año)',
  toDate: 'Hasta (día/mes/año)',
  apply: 'Ver estas fechas',
  invalidDate: 'Escribe ambas fechas como día/mes/año, por ejemplo 31/12/2026.',
};
