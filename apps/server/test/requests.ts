import { randomUUID } from 'node:crypto';
import { generatePhone } from '@wallet/dev/sample-data/identity.ts';
import { SAMPLE_PIN } from '@wallet/dev/sample-data/sample-pin.ts';
import { createTestClient, publicApi, testContext } from './test-server.ts';

export const WRONG_PIN = '135790';

/** Adds a new id and the sample users' PIN to `fields`. */
export function buildPaymentRequest(fields) {
  return { id: randomUUID(), authorization: { pin: SAMPLE_PIN }, ...fields };
}

export function buildTransferRequest(recipient, overrides) {
  return buildPaymentRequest({ destination: recipient.username, currency: 'USD', amount: 100, ...overrides });
}

export async function convertAmount(user, direction, inputAmount) {
  const quote = await user.api.createQuote({ direction, inputAmount });
  return user.api.createConversion(buildPaymentRequest({ quoteId: quote.id }));
}

export async function receiveSignInCode(phone) {
  await publicApi.requestSignInCode({ phone });
  return /\d{6}/.exec(testContext.fakes.sms.listMessages(phone)[0].text)[0];
}

/** Starts a session that has passed only the sign-in code. */
export async function signInWithCode(phone = generatePhone()) {
  const session = await publicApi.verifySignInCode({ phone, code: await receiveSignInCode(phone) });
  return { ...session, phone, api: createTestClient(session.token) };
}

/** Starts `requestCount` requests at once and counts their outcomes by error code, or under `ok`. */
export async function countConcurrentOutcomes(requestCount, sendRequest) {
  const results = await Promise.allSettled(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
  const counts = {};
  for (const result of results) {
    const outcome = result.status === 'fulfilled' ? 'ok' : (result.reason.code ?? result.reason.message);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
