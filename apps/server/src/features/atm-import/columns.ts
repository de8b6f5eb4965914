import { normalizeForSearch } from '@wallet/domain';

export const REQUIRED_COLUMNS = ['name', 'address', 'lat', 'lng', 'hours'] as const;
export const COLUMNS = [...REQUIRED_COLUMNS, 'cashAvailable'] as const;
export type Column = (typeof COLUMNS)[number];

/** Each header is in lower case, with only its letters and no accents. */
const HEADERS: Record<Column, string[]> = {
  name: ['name', 'atmname', 'nombre', 'nombredelcajero'],
  address: ['address', 'direccion'],
  lat: ['lat', 'latitude', 'latitud'],
  lng: ['lng', 'lon', 'long', 'longitude', 'longitud'],
  hours: ['hours', 'openinghours', 'horario', 'horarios'],
  cashAvailable: ['cashavailable', 'cash', 'efectivodisponible', 'efectivo'],
};

export function findColumn(header: string): Column | undefined {
  const letters = normalizeForSearch(header).replace(/[^a-z\d]/g, '');
  return COLUMNS.find((column) => HEADERS[column].includes(letters));
}
