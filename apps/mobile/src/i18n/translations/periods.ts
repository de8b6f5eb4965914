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
  fromDate: 'First day',
  toDate: 'Last day',
  apply: 'Show these dates',
};

export const es: typeof en = {
  names: {
    today: 'Hoy',
    yesterday: 'Ayer',
    lastSevenDays: 'Últimos 7 días',
    thisMonth: 'Este mes',
    lastMonth: 'Mes pasado',
    thisYear: 'Este año',
  },
  custom: 'Otras fechas',
  fromDate: 'Desde',
  toDate: 'Hasta',
  apply: 'Ver estas fechas',
};
