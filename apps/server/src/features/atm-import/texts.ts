import type { Language } from '@wallet/domain';
import type { Column } from './columns.ts';

export interface ImportTexts {
  /** What a valid cell of each column holds. */
  cellRules: Record<Column, string>;
  extraCells: string;
  ambiguousName: string;
  describeInvalidCell: (cell: string) => string;
  describeRepeatedName: (firstRowNumber: number) => string;
}

export const TEXTS: Record<Language, ImportTexts> = {
  en: {
    cellRules: {
      name: 'Enter a name of up to 80 characters.',
      address: 'Enter an address of up to 160 characters.',
      lat: 'Enter a latitude from -90 to 90, such as 13.6989.',
      lng: 'Enter a longitude from -180 to 180, such as -89.1914.',
      hours: 'Enter the hours on the 24-hour clock, such as 06:00-20:00, or “24 hours”.',
      cashAvailable: 'Enter TRUE or FALSE, or leave it empty.',
    },
    extraCells: 'This row has more cells than the header. Put a value that contains the separator in quotation marks.',
    ambiguousName: 'Several ATMs have this name. Rename them in the console first.',
    describeInvalidCell: (cell) => (cell ? `“${cell}” isn’t valid.` : 'This cell is empty.'),
    describeRepeatedName: (firstRowNumber) => `Row ${firstRowNumber} has the same name.`,
  },
  es: {
    cellRules: {
      name: 'Escribe un nombre de hasta 80 caracteres.',
      address: 'Escribe una dirección de hasta 160 caracteres.',
      lat: 'Escribe una latitud de -90 a 90, como 13.6989.',
      lng: 'Escribe una longitud de -180 a 180, como -89.1914.',
      hours: 'Escribe el horario en formato de 24 horas, como 06:00-20:00, o «24 horas».',
      cashAvailable: 'Escribe VERDADERO o FALSO, o déjala vacía.',
    },
    extraCells: 'Esta fila tiene más celdas que el encabezado. Pon entre comillas el valor que contenga el separador.',
    ambiguousName: 'Varios cajeros tienen este nombre. Cámbiales el nombre primero en la consola.',
    describeInvalidCell: (cell) => (cell ? `«${cell}» no es válido.` : 'Esta celda está vacía.'),
    describeRepeatedName: (firstRowNumber) => `La fila ${firstRowNumber} tiene el mismo nombre.`,
  },
};
