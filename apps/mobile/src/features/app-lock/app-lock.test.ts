import { act, screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse, dropConnection, stubRoute } from '../../../test/api-stub.ts';
import { enterPin, fillField, findBalance, findButton, pressControl, unlockApp } from '../../../test/app-driver.tsx';
import { INVOICE } from '../../../test/bitcoin-records.ts';
import { PIN } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';

const BIOMETRIC_OPTIONS = { biometricType: 'faceId', session: { biometricType: 'faceId' } };

function suspendApp(device, seconds) {
  return act(() => {
    device.setAppState('background');
    device.advanceClock(seconds);
    device.setAppState('active');
  });
}

async function startLockedApp() {
  const app = await startApp({ isLocked: true });
  await screen.findByText('To open your wallet');
  return app;
}

describe('a cold start', () => {
  it('stays locked after a wrong PIN', async () => {
    stubRoute('POST', '/auth/app-unlock', () => buildErrorResponse('wrong_pin', { remainingAttempts: 4 }));
    await startLockedApp();

    await enterPin('135790');

    await screen.findByText('Wrong PIN. 4 tries left.');
    expect(screen.queryByTestId('balance-USD', { includeHiddenElements: true })).toBeNull();
  });

  it('unlocks with the biometric token', async () => {
    const unlockRoute = stubRoute('POST', '/auth/app-unlock', () => ({}));

    await startApp(BIOMETRIC_OPTIONS);

    expect(unlockRoute.mock.calls).toMatchObject([
      [{ body: { authorization: { biometricToken: 'biometric-token' } } }],
    ]);
  });
});

describe('the app switcher', () => {
  it('shows a cover while the app is inactive', async () => {
    const { device } = await startApp();

    device.setAppState('inactive');

    expect(await screen.findByTestId('app-switcher-cover')).toBeOnTheScreen();
  });

  it('does not hide Receive, so that a screenshot is possible', async () => {
    const { services } = await startApp();

    await pressControl('Receive');

    await waitFor(() => expect(services.appSwitcher.showPreview).toHaveBeenCalled());
  });

  it('hides Home', async () => {
    const { services } = await startApp();

    expect(services.appSwitcher.hidePreview).toHaveBeenCalled();
    expect(services.appSwitcher.showPreview).not.toHaveBeenCalled();
  });
});

describe('returning from the background', () => {
  it.each([
    { seconds: 119, isHomeVisible: true },
    { seconds: 120, isHomeVisible: false },
    { seconds: -60, isHomeVisible: false },
  ])('after $seconds s gives isHomeVisible=$isHomeVisible', async ({ seconds, isHomeVisible }) => {
    const { device } = await startApp();
    await findBalance('USD', '$120.00');

    await suspendApp(device, seconds);

    expect(screen.queryByTestId('balance-USD') !== null).toBe(isHomeVisible);
  });

  it('keeps typed text across the lock', async () => {
    const { device } = await startApp();
    await pressControl('Send');
    await fillField(/^Name, /, '@carl');
    await suspendApp(device, 120);

    await unlockApp(device, PIN);

    expect(screen.getByLabelText(/^Name, /)).toHaveDisplayValue('@carl');
  });

  it('offers only the PIN after the enrollment has changed', async () => {
    const revocationRoute = stubRoute('DELETE', '/auth/biometrics', () => ({}));
    const { device, services } = await startApp(BIOMETRIC_OPTIONS);
    services.biometrics.readToken.mockResolvedValue(null);

    await suspendApp(device, 120);

    await waitFor(() => expect(revocationRoute).toHaveBeenCalled());
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Use Face ID')).toBeNull();
  });

  it('offers biometrics again after a canceled check', async () => {
    const { device, services } = await startApp(BIOMETRIC_OPTIONS);
    services.biometrics.readToken.mockRejectedValueOnce(new Error('canceled'));
    await suspendApp(device, 120);

    await pressControl('Use Face ID');

    expect(await findBalance('USD', '$120.00')).toBeOnTheScreen();
  });
});

describe('a lightning: link', () => {
  it('opens Send after the first unlock', async () => {
    const { device } = await startLockedApp();
    device.openLink(`lightning:${INVOICE}`);

    await unlockApp(device, PIN);

    expect(await screen.findByText('To Lightning invoice')).toBeOnTheScreen();
  });

  it('opens Send after a later unlock', async () => {
    const { device } = await startApp();
    await suspendApp(device, 120);
    device.openLink(`lightning:${INVOICE}`);

    await unlockApp(device, PIN);

    expect(await screen.findByText('To Lightning invoice')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('stays locked when the phone’s check fails', async () => {
    const { device, services } = await startLockedApp();
    services.screenLock.authenticateOwner.mockResolvedValue(false);
    device.setOnline(false);

    await pressControl('Unlock with this phone');

    expect(await screen.findByText('Your phone didn’t confirm it’s you. Try again.')).toBeOnTheScreen();
  });

  it('stays locked on a phone without a screen lock', async () => {
    const { device, services } = await startLockedApp();
    services.screenLock.isEnabled.mockResolvedValue(false);

    device.setOnline(false);

    await screen.findByText(/^Reconnect to enter your PIN/);
    expect(screen.queryByLabelText('Unlock with this phone')).toBeNull();
  });

  it('includes a server that is unreachable', async () => {
    stubRoute('POST', '/auth/app-unlock', dropConnection);
    await startLockedApp();

    await enterPin(PIN);

    expect(await findButton('Unlock with this phone')).toBeOnTheScreen();
  });

  it('asks for the PIN once the server responds again', async () => {
    const { device } = await startLockedApp();
    device.setOnline(false);
    await unlockApp(device);

    device.setOnline(true);

    expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
  });
});
