import { randomUUID } from 'node:crypto';
import { createConsoleClient } from '@wallet/api/console';
import { createSampleOperator } from '@wallet/dev/sample-data/create-sample-operator.ts';
import { generateTotpCode } from '@wallet/dev/sample-data/generate-totp-code.ts';
import { testApiUrl, testContext } from './test-server.ts';

export function createTestConsoleClient(token, language = 'en') {
  return createConsoleClient({ baseUrl: testApiUrl, token, language });
}

/** The session ends after 15 idle minutes, so a test that advances the clock further creates its operators afterwards. */
export async function createTestOperator(role, options) {
  const operator = await createSampleOperator(testContext, { ...options, role });
  return { ...operator, api: createTestConsoleClient(operator.token) };
}

export const publicConsoleApi = createTestConsoleClient();

export function getTotpCode({ totpSecret }) {
  return generateTotpCode(totpSecret, testContext.clock.getNow());
}

export function signInOperator(operator, overrides) {
  const { email, password } = operator;
  return publicConsoleApi.signIn({ email, password, totpCode: getTotpCode(operator), ...overrides });
}

export function inviteOperator(administrator, role = 'supportOperator') {
  return administrator.api.inviteOperator({ email: `${randomUUID()}@wallet.example`, fullName: 'Pedro Mejía', role });
}

/** Accepts an invitation, and returns the operator in the form of `createTestOperator`. */
export async function activateOperator({ activationToken }, overrides) {
  const { totpSecret } = await publicConsoleApi.startActivation({ activationToken });
  const credentials = { totpSecret, password: 'contraseña de prueba' };
  const request = { ...credentials, activationToken, totpCode: getTotpCode(credentials), ...overrides };
  const { operator, token } = await publicConsoleApi.completeActivation(request);
  return { ...operator, ...credentials, token, api: createTestConsoleClient(token) };
}

/** Returns the matching audit events, newest first. */
export async function listAuditEvents(query) {
  const administrator = await createTestOperator('administrator');
  return (await administrator.api.listAuditEvents(query)).items;
}
