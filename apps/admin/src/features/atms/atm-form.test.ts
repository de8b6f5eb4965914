import { expect, it } from 'vitest';
import { buildAtmFormSchema, getInitialValues } from './atm-form.ts';

const SITE = { name: 'Apaneca', address: 'Avenida 15 de Abril', lat: 13.8594, lng: -89.8039, hours: '06:00-20:00' };
const schema = buildAtmFormSchema((key) => key);

it.each(['06:00-20:00', '18:00-02:00', '00:00-24:00'])('saves an unedited ATM with hours %s unchanged', (hours) => {
  expect(schema.parse(getInitialValues({ ...SITE, hours }))).toEqual({ ...SITE, hours });
});

it.each(['-89.8039', '-89,8039', ' −89.8039° '])('reads the longitude %j', (lng) => {
  expect(schema.parse({ ...getInitialValues(SITE), lng }).lng).toBe(-89.8039);
});

it.each(['', 'norte', '91', '13.8594, -89.8039'])('rejects the latitude %j', (lat) => {
  const { error } = schema.safeParse({ ...getInitialValues(SITE), lat });

  expect(error.issues).toMatchObject([{ path: ['lat'], message: 'errors.lat' }]);
});
