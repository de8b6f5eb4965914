import { screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse, stubRoute } from '../../../test/api-stub.ts';
import { fillField, pressControl } from '../../../test/app-driver.tsx';
import { buildUser } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';

async function openSetting(name) {
  const app = await startApp();
  await pressControl('Profile');
  await pressControl(name);
  return app;
}

async function submitUsername(text) {
  stubRoute('GET', '/me/details', () => ({ fullName: 'Ana Mejía', nationalId: '12345678-4', dob: '1991-04-03' }));
  await openSetting('Personal details');
  await pressControl('Username, @ana');
  await fillField('Username', text);
  await pressControl('Save');
}

it('shows a changed username', async () => {
  stubRoute('PUT', '/me/username', ({ body }) => {
    stubRoute('GET', '/me', () => buildUser(body));
    return buildUser(body);
  });

  await submitUsername(' @Anita ');

  expect(await screen.findByLabelText('Username, @anita')).toBeOnTheScreen();
});

it('reports a username that is taken', async () => {
  stubRoute('PUT', '/me/username', () => buildErrorResponse('username_taken'));

  await submitUsername('carlos');

  expect(await screen.findByText('That username is taken. Try another one.')).toBeOnTheScreen();
});

it('shows today’s usage of a limit', async () => {
  stubRoute('GET', '/limits', () => ({
    conversion: { limitCents: 1_000_000, remainingCents: 975_000 },
    bitcoinSend: { limitCents: 1_000_000, remainingCents: 1_000_000 },
  }));

  await openSetting('Limits');

  expect(await screen.findByText('$250.00 of $10,000.00 used')).toBeOnTheScreen();
});

describe('signing out', () => {
  beforeEach(() => void stubRoute('DELETE', '/auth/session', () => ({})));

  it('deletes the shared documents', async () => {
    const { services } = await openSetting('Sign out');

    await waitFor(() => expect(services.documents.deleteSharedFiles).toHaveBeenCalled());
  });

  it('unregisters the phone from notifications', async () => {
    const { services } = await openSetting('Sign out');

    await waitFor(() => expect(services.notifications.unregisterDevice).toHaveBeenCalled());
  });
});

it('keeps the dark theme across a restart', async () => {
  const { restartApp } = await openSetting(/^Theme/);
  await pressControl('Dark');

  await restartApp();

  expect(await screen.findByText('Recent activity')).toHaveStyle({ color: '#F4F6FB' });
});
