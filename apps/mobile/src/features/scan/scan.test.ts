import { screen } from '@testing-library/react-native';
import { buildErrorResponse, stubRoute } from '../../../test/api-stub.ts';
import { findButton, openScanner, pressControl } from '../../../test/app-driver.tsx';
import { INVOICE } from '../../../test/bitcoin-records.ts';
import { startApp } from '../../../test/start-app.ts';

it('turns on the camera’s torch', async () => {
  const { services } = await startApp();
  await openScanner();

  await pressControl('Turn on flashlight');

  await findButton('Turn off flashlight');
  expect(services.camera.QrScanner.mock.lastCall[0]).toMatchObject({ isTorchOn: true });
});

it('does not repeat lookups while two codes alternate', async () => {
  const lookupRoute = stubRoute('POST', '/recipients/lookup', () => buildErrorResponse('recipient_not_found'));
  const { device } = await startApp();
  await openScanner();

  ['@first', '@second', '@first', '@second'].forEach((text) => device.scanCode(text));

  await screen.findByRole('alert');
  expect(lookupRoute).toHaveBeenCalledTimes(2);
});

it('reads an invoice from a photo without the camera permission', async () => {
  const { services } = await startApp();
  services.camera.scanPhoto.mockResolvedValue([INVOICE]);
  await pressControl('Scan');

  await pressControl('Photo');

  expect(await screen.findByText('21,000 sats')).toBeOnTheScreen();
});

it('reports a photo that has no QR code', async () => {
  const { services } = await startApp();
  services.camera.scanPhoto.mockResolvedValue([]);
  await pressControl('Scan');

  await pressControl('Photo');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^We couldn’t find a QR code/);
});
