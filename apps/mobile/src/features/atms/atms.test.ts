import { screen, waitFor } from '@testing-library/react-native';
import { dropConnection, stubRoute } from '../../../test/api-stub.ts';
import { enterPin, fillField, findButton, pressControl, pressControls } from '../../../test/app-driver.tsx';
import { CASH_CODE } from '../../../test/dollar-transfer-stubs.ts';
import { pollUntil } from '../../../test/polls.ts';
import { buildPage, buildTransaction, PIN } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';

async function openAtms() {
  const app = await startApp();
  await pressControl('ATMs');
  await screen.findByText('Plaza Central');
  return app;
}

/** Starts the app with an active code, and waits until the phone has stored what it shows offline. */
async function startWithCashCode(options) {
  stubRoute('GET', '/cashcodes', () => buildPage([CASH_CODE]));
  stubRoute('GET', '/cashcodes/:id', () => CASH_CODE);
  stubRoute('GET', '/transactions/:id', () => buildTransaction({ type: 'atmOut', rail: 'atm', status: 'pending' }));
  const app = await startApp(options);
  await waitFor(() => expect(app.services.secureStorage.values.get('cashCodes')).toContain(CASH_CODE.code));
  await waitFor(() => expect(app.device.dumpStorage()).toMatch(/(?=.*Plaza Central)(?=.*\+50370000001)/s));
  return app;
}

function openCashCode() {
  return pressControl(/^Withdraw \$60\.00, Cash code valid until 10:11/);
}

describe('the list', () => {
  it('shows distances once location is allowed', async () => {
    await openAtms();

    await pressControl('Use location');

    expect(await findButton(/^Plaza Central, Cash available, 24\shours, 340\sm$/)).toBeOnTheScreen();
  });

  it('offers Settings when location is denied', async () => {
    const { services } = await openAtms();
    services.location.getResponse.mockReturnValue('denied');

    await pressControl('Use location');

    expect(await findButton('Open Settings')).toBeOnTheScreen();
  });

  it('shows only the matches of a search', async () => {
    await openAtms();

    await fillField('Name or town', 'usulutan');

    await waitFor(() => expect(screen.queryByText('Plaza Central')).toBeNull());
    expect(await findButton(/^Ángeles, Closed now, 10:30\sAM–8\sPM$/)).toBeOnTheScreen();
  });
});

describe('an ATM', () => {
  it('offers deposits only when it has no cash', async () => {
    await openAtms();

    await pressControl(/^Mercado Sur, Deposits only/);

    expect(await findButton('Withdraw here')).toBeDisabled();
    expect(await findButton('Deposit here')).toBeEnabled();
  });

  it('offers no code that would expire before it opens', async () => {
    await openAtms();

    await pressControl(/^Ángeles, Closed now/);

    expect(await findButton('Deposit here')).toBeDisabled();
  });

  it('opens directions in the maps app', async () => {
    const { services } = await openAtms();
    await pressControl(/^Plaza Central/);

    await pressControl('Directions');

    expect(services.maps.openDirections).toHaveBeenCalledWith(expect.objectContaining({ lat: 13.703, lng: -89.2 }));
  });
});

describe('an active code', () => {
  it('opens from Home after an offline restart', async () => {
    const { device, restartApp } = await startWithCashCode();
    device.setOnline(false);
    await restartApp();

    await openCashCode();

    expect(await screen.findByText('482 917')).toBeOnTheScreen();
    expect(screen.getByLabelText('QR code for the ATM')).toBeOnTheScreen();
  });

  it('is absent from the unencrypted cache', async () => {
    const { device } = await startWithCashCode();

    expect(device.dumpStorage()).not.toContain(`"${CASH_CODE.code}"`);
  });

  it('is erased by signing out', async () => {
    stubRoute('DELETE', '/auth/session', () => ({}));
    const { services } = await startWithCashCode();
    await pressControl('Profile');

    await pressControl('Sign out');

    await waitFor(() => expect(services.secureStorage.values.has('cashCodes')).toBe(false));
  });

  it('is hidden when its countdown ends offline', async () => {
    const { device, restartApp } = await startWithCashCode();
    device.setOnline(false);
    await restartApp();
    await openCashCode();

    device.advanceClock(30 * 60);

    await screen.findByText('If you didn’t use it, the $60.00 goes back to your balance.');
    expect(screen.queryByText('482 917')).toBeNull();
  });

  it('counts down on the server’s clock when the phone’s is a day ahead', async () => {
    await startWithCashCode({ getTimeMs: () => Date.parse('2024-06-11T15:41:00Z') });

    await openCashCode();

    expect(await screen.findByText('Expires in 30:00')).toBeOnTheScreen();
  });

  it('can be canceled', async () => {
    const canceledCode = { ...CASH_CODE, status: 'canceled', code: null };
    await startWithCashCode();
    stubRoute('POST', '/cashcodes/:id/cancel', () => {
      stubRoute('GET', '/cashcodes/:id', () => canceledCode);
      return canceledCode;
    });
    await openCashCode();

    await pressControl('Cancel code');

    expect(await screen.findByText('The $60.00 is back in your balance.')).toBeOnTheScreen();
  });

  it('offers a new code at the same ATM after it expires', async () => {
    await startWithCashCode();
    stubRoute('GET', '/cashcodes/:id', () => ({ ...CASH_CODE, status: 'expired', code: null }));
    stubRoute('GET', '/transactions/:id', () => buildTransaction({ type: 'atmOut', rail: 'atm', status: 'expired' }));
    await openCashCode();

    await pressControl('New code');

    expect(await findButton('Withdraw here')).toBeEnabled();
  });

  it('appears without a second request when the response that created it is lost', async () => {
    const createCashCode = stubRoute('POST', '/cashcodes', dropConnection);
    stubRoute('POST', '/transactions/:id/resolve', ({ params }) => ({
      transaction: buildTransaction({ id: params.id, type: 'atmOut', rail: 'atm', status: 'pending' }),
    }));
    stubRoute('GET', '/cashcodes/:id', ({ params }) => ({ ...CASH_CODE, id: params.id }));
    await openAtms();
    await pressControls(/^Plaza Central/, 'Withdraw here', '$60', 'Review', 'Get cash code');

    await enterPin(PIN);

    await pollUntil(() => expect(screen.queryByText('482 917')).toBeOnTheScreen());
    expect(createCashCode).toHaveBeenCalledTimes(1);
  });
});
