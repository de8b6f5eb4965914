import { getErrorMessage, getErrorStatus } from '@wallet/api';
import { generateNationalId } from '@wallet/dev/sample-data/identity.ts';
import sharp from 'sharp';

const ID_CARD_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="700" height="456">
  <rect width="700" height="456" fill="#6b5b4d"/><rect x="60" y="50" width="580" height="356" rx="24" fill="#e8eef5"/>
  <circle cx="190" cy="200" r="50" fill="#8895ab"/><path d="M110 330a80 70 0 0 1 160 0" fill="#8895ab"/>
  <path d="M330 160h240M330 220h200M330 280h220" stroke="#8895ab" stroke-width="18"/></svg>`;

export const SAMPLE_PHOTO = await sharp(Buffer.from(ID_CARD_SVG)).png().toBuffer();

export async function submitPhone(app, phone) {
  await app.fillField(app.t('signIn.phoneLabel'), phone);
  await app.pressControl(app.t('signIn.sendCode'));
}

export async function signInWithCode(app, backend, phone) {
  await app.openApp();
  await app.pressControl(app.t('signIn.start'));
  await submitPhone(app, phone);
  await app.waitForText(app.t('signIn.codeTitle'));
  await app.fillField(app.t('signIn.codeLabel'), await backend.readSignInCode(phone));
}

export async function submitIdentityDetails(app, { nationalId = generateNationalId(), birthDate = '23041991' } = {}) {
  await app.fillField(app.t('identity.fullName'), 'Lucía Portillo');
  await app.fillField(app.t('identity.nationalId'), nationalId);
  await app.fillField(app.t('identity.birthDate'), birthDate);
  await app.pressControl(app.t('common.continue'));
}

export async function submitDestination(app, destination) {
  await app.fillField(app.t('send.destination'), destination);
  await app.pressControl(app.t('common.continue'));
}

/** Goes from Home to the Review of a payment of `amountKeys` dollars. */
export async function reviewTransfer(app, destination, amountKeys) {
  await app.pressControl(app.t('send.title'));
  await submitDestination(app, destination);
  await app.pressKeys(amountKeys);
  await app.pressControl(app.t('common.review'));
}

/** Goes from Home to the tab of `rail` in Receive. */
export async function openReceiveTab(app, rail) {
  await app.pressControl(app.t('receive.title'));
  await app.pressControl(app.t(`wallet.rails.${rail}`), 'radio');
}

/** Responds to the API requests that match `pathPattern` with the error `code`. */
export function failRequests(app, pathPattern, code) {
  return app.interceptRequests(pathPattern, async (route) =>
    route.fulfill({
      response: await route.fetch(),
      status: getErrorStatus(code),
      json: { code, message: getErrorMessage(code, route.request().headers()['accept-language'].slice(0, 2)) },
    }),
  );
}

export async function openBusinessTab(app, user) {
  await app.openApp(user);
  await app.pressControl(app.t('business.title'), 'tab');
}
