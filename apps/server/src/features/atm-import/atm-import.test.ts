import { beforeEach, describe, expect, it } from 'vitest';
import { createTestConsoleClient, createTestOperator } from '../../../test/operators.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { testContext } from '../../../test/test-server.ts';
import { parseHours } from './parse-cells.ts';

const HEADER = 'name,address,lat,lng,hours,cashAvailable';
const ROW = 'Plaza Morazán,"1ª Calle, San Salvador",13.699,-89.191,06:00-20:00,true';
const SECOND_ROW = 'Mercado,Santa Ana,13.99,-89.56,00:00-24:00,false';
const SITE = {
  name: 'Plaza Morazán',
  address: '1ª Calle, San Salvador',
  lat: 13.699,
  lng: -89.191,
  hours: '06:00-20:00',
};

const { api, token } = await createTestOperator('administrator');

beforeEach(() => testContext.database.deleteFrom('atms').execute());

function buildFile(lines, encoding = 'utf8') {
  return { fileBase64: Buffer.from(lines.join('\r\n'), encoding).toString('base64') };
}

function listStoredAtms() {
  return testContext.database.selectFrom('atms').selectAll().orderBy('name').execute();
}

describe('import', () => {
  it.each(
    Object.entries({
      'a clean file': [HEADER, ROW],
      'English Excel': ['\uFEFFName,Address,Latitude,Longitude,Hours,Cash available', ROW.replace('true', 'TRUE'), ''],
      'Spanish Excel': [
        '\uFEFFNombre;Dirección;Latitud;Longitud;Horario;Efectivo disponible',
        'Plaza Morazán;1ª Calle, San Salvador;13,699;-89,191;6:00 – 20:00;VERDADERO',
        ';;;;;',
      ],
      'quoted decimal commas': [HEADER, ROW.replace('13.699,-89.191', '"13,699","−89,191"')],
      'a title and blank rows': ['sep=,', 'ATMs; January,,,,,', '', HEADER, ',,,,,', ROW],
      'another column': [`Notes,${HEADER},`, `new,${ROW},`],
      'a line break in a cell': [HEADER, ROW.replace('Calle, ', 'Calle,\n')],
    }),
  )('reads %s', async (_title, lines) => {
    await api.importAtms(buildFile(lines));

    expect(await listStoredAtms()).toMatchObject([{ ...SITE, cashAvailable: true }]);
  });

  it('updates the machine with the same name, ignoring case and accents', async () => {
    const { id } = await api.createAtm({ ...SITE, name: 'PLAZA MORAZAN', hours: '08:00-17:00' });

    await api.importAtms(buildFile([HEADER, ROW]));

    expect(await listStoredAtms()).toMatchObject([{ ...SITE, id }]);
  });

  it('creates each machine once under concurrent imports', async () => {
    await countConcurrentOutcomes(3, () => api.importAtms(buildFile([HEADER, ROW, SECOND_ROW])));

    expect(await listStoredAtms()).toHaveLength(2);
  });

  it('changes nothing if one row is invalid', async () => {
    const response = api.importAtms(buildFile([HEADER, ROW, SECOND_ROW.replace('13.99', '93')]));

    await expect(response).rejects.toMatchObject({ code: 'csv_invalid_rows', details: { lineNumber: 3 } });
    expect(await listStoredAtms()).toEqual([]);
  });
});

describe('preview', () => {
  it('stores nothing', async () => {
    await api.previewAtmImport(buildFile([HEADER, ROW]));

    expect(await listStoredAtms()).toEqual([]);
  });

  it('shows what each row would do', async () => {
    await api.importAtms(buildFile([HEADER, ROW, SECOND_ROW]));
    const lines = [HEADER, ROW, SECOND_ROW.replace('Santa Ana', 'Metapán'), SECOND_ROW.replace('Mercado', 'Muelle')];

    const { rows } = await api.previewAtmImport(buildFile(lines));

    expect(rows.map(({ action }) => action)).toEqual(['unchanged', 'update', 'create']);
  });

  it.each([
    [SECOND_ROW.replace('13.99', '13.990.000'), 'lat', '“13.990.000” isn’t valid.'],
    [SECOND_ROW.replace('-89.56', ''), 'lng', 'This cell is empty.'],
    [SECOND_ROW.replace('00:00-24:00', '06:00-25:00'), 'hours', '24-hour clock'],
    [SECOND_ROW.replace('false', 'maybe'), 'cashAvailable', 'TRUE or FALSE'],
    [SECOND_ROW.replace('13.99', '13,99'), null, 'more cells than the header'],
    [SECOND_ROW.replace('Mercado', 'plaza morazan'), 'name', 'Row 2 has the same name.'],
  ])('reports the row and cause for %s', async (line, column, message) => {
    const { rows } = await api.previewAtmImport(buildFile([HEADER, ROW, '', line]));

    expect(rows[1]).toMatchObject({
      rowNumber: 4,
      action: 'invalid',
      errors: [{ column, message: expect.stringContaining(message) }],
    });
  });

  it('reports a row’s error in Spanish', async () => {
    const file = buildFile([HEADER, SECOND_ROW.replace('false', 'quizá')]);

    const { rows } = await createTestConsoleClient(token, 'es').previewAtmImport(file);

    expect(rows[0].errors[0].message).toBe('«quizá» no es válido. Escribe VERDADERO o FALSO, o déjala vacía.');
  });

  it.each([
    ['Windows-1252', buildFile([HEADER, ROW], 'latin1'), /isn’t UTF-8.*“CSV UTF-8”/],
    ['UTF-16', buildFile([`\uFEFF${HEADER}`, ROW], 'utf16le'), /isn’t UTF-8/],
    ['a missing column', buildFile([HEADER.replace('lng', 'x'), ROW]), /column “lng”/],
    ['a repeated column', buildFile([`${HEADER},Latitud`, ROW]), /column “lat”, exactly once/],
    ['an unclosed quote', buildFile([HEADER, `"${SECOND_ROW}`]), /quotation mark.*line 2/],
    ['no content', buildFile([]), /no ATMs/],
    ['only a header', buildFile([HEADER]), /no ATMs/],
    ['2,001 rows', buildFile([HEADER, ...Array(2001).fill(ROW)]), /up to 2,000 ATMs/],
  ])('names the cause for a file with %s', async (_title, file, message) => {
    await expect(api.previewAtmImport(file)).rejects.toThrow(message);
  });
});

it.each([
  ['24 horas', '00:00-24:00'],
  ['6:00 a. m. a 8:30 p. m.', '06:00-20:30'],
  ['8 AM to 12 PM', '08:00-12:00'],
  ['7:00 a 19:00', '07:00-19:00'],
  ['22:00-5:00', '22:00-05:00'],
  ['08:00-05:00', '08:00-05:00'],
  ['8:00-5:00', null],
  ['1:00-5:00 pm', null],
  ['Lunes a viernes', null],
])('reads the hours %j as %j', (cell, expectedHours) => {
  expect(parseHours(cell)).toBe(expectedHours);
});
