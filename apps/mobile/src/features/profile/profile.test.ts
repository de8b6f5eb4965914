import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse, dropConnection, stubRoute, withholdResponse } from '../../../test/api-stub.ts';
import { enterPin, fillField, findButton, pressControl } from '../../../test/app-driver.tsx';
import { completePoll } from '../../../test/polls.ts';
import { buildUser, buildWallet, PIN } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';

async function openSetting(name) {
  const app = await startApp();
  await pressControl('Profile');
  await pressControl(name);
  return app;
}

function openPersonalDetails() {
  stubRoute('GET', '/me/details', () => ({ fullName: 'Ana Mejía', nationalId: '12345678-4', dob: '1991-04-03' }));
  return openSetting('Personal details');
}

async function submitUsername(text) {
  await openPersonalDetails();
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

it('ignores the return key while a username is being saved', async () => {
  const usernameRoute = stubRoute('PUT', '/me/username', withholdResponse);
  await submitUsername('anita');
  await screen.findByRole('button', { name: 'Save', busy: true });

  await fireEvent(screen.getByLabelText('Username'), 'submitEditing');

  // A later response shows that the stub has received every earlier request.
  await completePoll(stubRoute('GET', '/wallet', () => buildWallet()));
  expect(usernameRoute).toHaveBeenCalledTimes(1);
});

it('reports a username that is taken', async () => {
  stubRoute('PUT', '/me/username', () => buildErrorResponse('username_taken'));

  await submitUsername('carlos');

  expect(await screen.findByText('That username is taken. Try another one.')).toBeOnTheScreen();
});

it('offers no username change before KYC is approved', async () => {
  stubRoute('GET', '/me', () => buildUser({ kycStatus: 'pending' }));

  await openPersonalDetails();

  await findButton('Identity, In review');
  expect(screen.queryByLabelText('Username, @ana')).toBeNull();
});

it('says that the PIN may have changed when the response is lost', async () => {
  stubRoute('PUT', '/auth/pin', dropConnection);
  await openSetting('Change PIN');
  await enterPin(PIN);
  await screen.findByText('Create a new PIN');
  await enterPin('802461');

  await enterPin('802461');

  expect(await screen.findByText(/^Your PIN may have changed/)).toBeOnTheScreen();
});

it('opens Withdraw from the balance that blocks a deletion', async () => {
  stubRoute('GET', '/deletion-requests/eligibility', () => ({ blocker: 'deletion_has_balance' }));
  await openSetting('Request data deletion');

  await pressControl('$120.00, Withdraw your dollars');

  expect(await findButton(/^At an ATM/)).toBeOnTheScreen();
});

it('shows what remains of a limit today', async () => {
  stubRoute('GET', '/limits', () => ({
    conversion: { limitCents: 1_000_000, remainingCents: 975_000 },
    bitcoinSend: { limitCents: 1_000_000, remainingCents: 1_000_000 },
  }));

  await openSetting('Limits');

  expect(await screen.findByText('$9,750.00 left')).toBeOnTheScreen();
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
