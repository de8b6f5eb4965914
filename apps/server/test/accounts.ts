import { randomUUID } from 'node:crypto';
import { buildKycRequest } from '@wallet/dev/sample-data/identity.ts';
import { sendNotifications } from '../src/features/notifications/index.ts';
import { signInWithCode } from './requests.ts';
import { testContext } from './test-server.ts';

export const NEW_PIN = '905172';
export const { selfie: PHOTO } = buildKycRequest();

export async function signInWithPin(user) {
  const session = await signInWithCode(user.phone);
  await session.api.unlockSession({ pin: user.pin });
  return session;
}

/** Registers a push token for `session`. `receivePushes` sends what is due and returns the device's messages, newest first. */
export async function enablePushes(session, language = 'en', pushToken = `ExponentPushToken[${randomUUID()}]`) {
  await session.api.registerPushToken({ pushToken, language });
  async function receivePushes() {
    await sendNotifications(testContext);
    return testContext.fakes.push.listPushes(pushToken);
  }
  return { pushToken, receivePushes };
}

export async function requestPinReset(user) {
  const session = await signInWithCode(user.phone);
  return { ...session, recovery: await session.api.submitRecovery({ type: 'forgotPin', selfie: PHOTO }) };
}

export async function requestLostPhone({ nationalId }, newPhone) {
  const session = await signInWithCode(newPhone);
  const recovery = await session.api.submitRecovery({ type: 'lostPhone', nationalId, idPhoto: PHOTO, selfie: PHOTO });
  return { ...session, recovery };
}

export function requestDeletion(user) {
  return user.api.requestDeletion({ authorization: { pin: user.pin } });
}
