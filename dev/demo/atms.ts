import type { Context } from '@wallet/server/context.ts';
import { installAtm } from '../fakes/atm-machines.ts';

const ALL_DAY = '00:00-24:00';

/** Fictional machines at approximate positions in real towns. */
const SAMPLE_SITES: [name: string, address: string, lat: number, lng: number, hours: string][] = [
  ['Plaza Central', 'Centro Histórico, San Salvador', 13.6989, -89.1914, ALL_DAY],
  ['Mercado Sur', 'Barrio Santa Anita, San Salvador', 13.6912, -89.1881, '06:00-20:00'],
  ['Terminal de Occidente', 'Bulevar Venezuela, San Salvador', 13.6935, -89.2062, '05:00-21:00'],
  ['Parque Norte', 'Colonia Layco, San Salvador', 13.7093, -89.1998, ALL_DAY],
  ['Paseo Escalón', 'Colonia Escalón, San Salvador', 13.7029, -89.2376, ALL_DAY],
  ['Paseo El Carmen', 'Santa Tecla, La Libertad', 13.6757, -89.2885, '07:00-23:00'],
  ['Plaza Jardín', 'Antiguo Cuscatlán, La Libertad', 13.6731, -89.2408, '08:00-21:00'],
  ['Soyapango Centro', 'Soyapango, San Salvador', 13.7034, -89.1502, '06:00-20:00'],
  ['Apopa Centro', 'Apopa, San Salvador', 13.8072, -89.1792, '06:00-20:00'],
  ['Aeropuerto', 'San Luis Talpa, La Paz', 13.4447, -89.0573, ALL_DAY],
  ['Malecón', 'Puerto de La Libertad', 13.4871, -89.3201, ALL_DAY],
  ['El Zonte', 'Chiltiupán, La Libertad', 13.4952, -89.4413, '07:00-22:00'],
  ['Santa Ana Catedral', 'Centro, Santa Ana', 13.9946, -89.5561, ALL_DAY],
  ['Chalchuapa', 'Chalchuapa, Santa Ana', 13.9867, -89.6811, '06:00-19:00'],
  ['Metapán', 'Metapán, Santa Ana', 14.3314, -89.4486, '06:00-19:00'],
  ['Ahuachapán', 'Centro, Ahuachapán', 13.9214, -89.845, '06:00-21:00'],
  ['Juayúa', 'Juayúa, Sonsonate', 13.8414, -89.7456, '07:00-19:00'],
  ['Sonsonate', 'Centro, Sonsonate', 13.7203, -89.7281, ALL_DAY],
  ['Acajutla', 'Acajutla, Sonsonate', 13.5928, -89.8275, '06:00-20:00'],
  ['Chalatenango', 'Centro, Chalatenango', 14.0414, -88.9369, '06:00-20:00'],
  ['La Palma', 'La Palma, Chalatenango', 14.3172, -89.1703, '07:00-18:00'],
  ['Suchitoto', 'Suchitoto, Cuscatlán', 13.9372, -89.0264, '07:00-20:00'],
  ['Cojutepeque', 'Cojutepeque, Cuscatlán', 13.7217, -88.9344, '06:00-20:00'],
  ['Sensuntepeque', 'Sensuntepeque, Cabañas', 13.8767, -88.6283, '07:00-19:00'],
  ['San Vicente', 'Centro, San Vicente', 13.6453, -88.7847, '06:00-20:00'],
  ['Zacatecoluca', 'Zacatecoluca, La Paz', 13.5081, -88.8686, '06:00-20:00'],
  ['Usulután', 'Centro, Usulután', 13.3442, -88.4386, ALL_DAY],
  ['San Miguel Centro', 'Centro, San Miguel', 13.4828, -88.1756, ALL_DAY],
  ['Gotera', 'San Francisco Gotera, Morazán', 13.6953, -88.1058, '07:00-18:00'],
  ['La Unión', 'Centro, La Unión', 13.3369, -87.8439, '06:00-20:00'],
];

const NAMES_WITHOUT_CASH = ['Mercado Sur', 'Juayúa', 'Gotera'];

export async function installSampleAtms(context: Context): Promise<void> {
  for (const [name, address, lat, lng, hours] of SAMPLE_SITES) {
    const cashAvailable = !NAMES_WITHOUT_CASH.includes(name);
    await installAtm(context, { name: `${name} (demo)`, address, lat, lng, hours, cashAvailable });
  }
}
