import { createConsoleClient } from '@wallet/api/console';
import { createSampleOperator } from '@wallet/dev/sample-data/create-sample-operator.ts';
import { testApiUrl, testContext } from './test-server.ts';

export function createTestConsoleClient(token, language = 'en') {
  return createConsoleClient({ baseUrl: testApiUrl, token, language });
}

/** The session ends after 15 idle minutes, so a test that advances the clock further creates its operators afterwards. */
export async function createTestOperator(role, options) {
  const operator = await createSampleOperator(testContext, { ...options, role });
  return { ...operator, api: createTestConsoleClient(operator.token) };
}

/** Returns the matching audit events, newest first. */
export async function listAuditEvents(query) {
  const administrator = await createTestOperator('administrator');
  return (await administrator.api.listAuditEvents(query)).items;
}
