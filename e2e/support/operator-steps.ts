import { createConsoleClient } from '@wallet/api/console';

/** Returns the console client of a new support operator. */
export async function createSupportApi(backend) {
  const { token } = await backend.callSimulator('POST', '/operators', { role: 'supportOperator' });
  return createConsoleClient({ baseUrl: backend.apiUrl, token });
}
