import { submitDestination } from './steps.ts';

export const EXTERNAL_ADDRESS = 'bcrt1qmqxfh7gs79z88rhesdeyhszt667n797943rquq';

export async function createExternalInvoice(backend, options) {
  const { invoice } = await backend.callSimulator('POST', '/lightning/invoices', {
    amountMsat: 21_000_000,
    description: 'Café del Volcán, order 218',
    ...options,
  });
  return invoice;
}

export async function openDestination(app, destination) {
  await app.pressControl(app.t('send.title'));
  await submitDestination(app, destination);
}

export async function confirmPayment(app, user) {
  await app.pressControl(app.t('send.confirm'));
  await app.enterPin(user.pin);
}
