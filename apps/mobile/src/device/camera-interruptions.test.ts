import { screen, waitFor } from '@testing-library/react-native';
import { stubRoute } from '../../test/api-stub.ts';
import { enterPin, fillField, findButton, openScanner, pressControl, pressControls } from '../../test/app-driver.tsx';
import { PIN } from '../../test/records.ts';
import { startApp } from '../../test/start-app.ts';
import { saveInterruptedFlow } from '../routes/interrupted-flow.ts';

describe('when the system closes the app during the selfie', () => {
  const NATIONAL_ID = '12345678-4';

  /** Signs up until the camera is open for the selfie. That call never returns. */
  async function openSelfieCamera() {
    stubRoute('GET', '/auth/session', () => ({ role: 'user', nextStep: 'identity' }));
    const app = await startApp({ session: { nextStep: 'identity' } });
    const { photos } = app.services;
    await fillField('Full name', 'Ana Mejía');
    await fillField('ID number (DUI)', NATIONAL_ID);
    await fillField(/^Date of birth/, '23/04/1991');
    await pressControls('Continue', 'Take photo', 'Continue');

    photos.takePhoto.mockReturnValue(new Promise(() => {}));
    photos.getInterruptedPhoto.mockResolvedValueOnce(btoa('interrupted photo'));
    await pressControl('Take photo');
    await waitFor(() => expect(photos.takePhoto).toHaveBeenCalledWith('front'));
    return app;
  }

  it('submits the details and both photos after the restart', async () => {
    const kycRoute = stubRoute('POST', '/kyc', () => ({}));
    const { restartApp } = await openSelfieCamera();

    await restartApp();
    await pressControl('Send for review');

    await waitFor(() => expect(kycRoute).toHaveBeenCalled());
    expect(kycRoute.mock.lastCall[0].body).toEqual({
      fullName: 'Ana Mejía',
      nationalId: NATIONAL_ID,
      dob: '1991-04-23',
      idPhoto: btoa('camera photo'),
      selfie: btoa('interrupted photo'),
    });
  });

  it('restores the form behind the photo steps', async () => {
    const { restartApp } = await openSelfieCamera();
    await restartApp();

    await pressControls('Back', 'Back');

    expect(await screen.findByLabelText('ID number (DUI)')).toHaveDisplayValue(NATIONAL_ID);
  });

  it('keeps the national ID out of the unencrypted storage', async () => {
    const { device } = await openSelfieCamera();

    expect(device.dumpStorage()).not.toContain(NATIONAL_ID);
  });

  it('deletes the details from the secure storage at the restart', async () => {
    const { restartApp, services } = await openSelfieCamera();

    await restartApp();

    await findButton('Send for review');
    expect([...services.secureStorage.values.values()].join()).not.toContain(NATIONAL_ID);
  });

  it.each([
    { elapsedMinutes: 29, expectedDeletionCount: 0 },
    { elapsedMinutes: 30, expectedDeletionCount: 1 },
  ])(
    'deletes the cached photo $expectedDeletionCount times at a restart after $elapsedMinutes minutes',
    async ({ elapsedMinutes, expectedDeletionCount }) => {
      const { device, restartApp, services } = await openSelfieCamera();
      services.photos.deleteCachedPhotos.mockClear();
      device.advanceClock(elapsedMinutes * 60);

      await restartApp();

      await screen.findAllByRole('button');
      expect(services.photos.deleteCachedPhotos).toHaveBeenCalledTimes(expectedDeletionCount);
    },
  );

  it('starts again after 30 minutes', async () => {
    const { device, restartApp } = await openSelfieCamera();
    device.advanceClock(30 * 60);

    await restartApp();

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('');
  });
});

it('reopens an interrupted photo step of the wallet after the unlock', async () => {
  const { restartApp, services } = await startApp({ isLocked: true });
  await findButton('Sign out');
  await saveInterruptedFlow(services, {
    routes: [{ name: 'Tabs' }, { name: 'TaxCardPhoto', params: { businessId: 'business-id' } }],
  });
  services.photos.getInterruptedPhoto.mockResolvedValueOnce(btoa('interrupted photo'));
  await restartApp();

  await enterPin(PIN);

  expect(await findButton('Send for review')).toBeOnTheScreen();
});

describe('the scanner', () => {
  it('offers another attempt when the camera cannot start', async () => {
    const { services } = await startApp();
    await openScanner();

    services.camera.QrScanner.mock.lastCall[0].onError();
    await pressControl('Try again');

    expect(await screen.findByText('Point the camera at a QR code')).toBeOnTheScreen();
  });

  it('turns the camera off while the app is locked', async () => {
    const { device } = await startApp();
    await openScanner();
    await waitFor(() => expect(device.isCameraOn()).toBe(true));

    device.setAppState('background');
    device.advanceClock(120);
    device.setAppState('active');

    await waitFor(() => expect(device.isCameraOn()).toBe(false));
  });
});
