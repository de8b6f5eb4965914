import { stubRoute } from '../../../test/api-stub.ts';
import { findButton, pressControl, pressControls } from '../../../test/app-driver.tsx';
import { RECIPIENT } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';

const JOSE = { name: 'José', phoneNumbers: ['7012-3456'] };
const MARTA = { name: 'Marta', phoneNumbers: ['7000-0003'] };

it('sends the server only the selected contact’s number', async () => {
  const lookupRoute = stubRoute('POST', '/recipients/lookup', () => RECIPIENT);
  const { services } = await startApp();
  services.contacts.listEntries.mockResolvedValue([JOSE, MARTA]);
  await pressControls('Send', 'Show my contacts');

  await pressControl('José, 7012 3456');

  await findButton('Send all');
  expect(lookupRoute.mock.calls.map(([{ body }]) => body)).toEqual([{ destination: '7012 3456' }]);
});

it('offers Settings after the permission is denied', async () => {
  const { services } = await startApp();
  services.contacts.getResponse.mockReturnValue('denied');

  await pressControls('Send', 'Show my contacts');

  expect(await findButton('Open Settings')).toBeOnTheScreen();
});

it('lists a contact that the user adds to a limited selection', async () => {
  const { contacts } = (await startApp()).services;
  contacts.hasLimitedAccess.mockResolvedValue(true);
  contacts.listEntries.mockResolvedValue([JOSE]);
  contacts.requestMoreEntries.mockImplementation(async () => {
    contacts.listEntries.mockResolvedValue([JOSE, MARTA]);
  });
  await pressControls('Send', 'Show my contacts');

  await pressControl('Add more');

  expect(await findButton('Marta, 7000 0003')).toBeOnTheScreen();
});
