import { randomUUID } from 'node:crypto';
import { createApiClient } from '@wallet/api';
import { sendSimulatorRequest } from '@wallet/dev/simulator/send-simulator-request.ts';

/** Arranges data through the simulator and the API of a running backend. */
export function createBackendDriver({ apiUrl, simulatorUrl, databaseUrl }) {
  function callSimulator(method, path, body) {
    return sendSimulatorRequest(simulatorUrl, method, path, body);
  }

  return {
    apiUrl,
    simulatorUrl,
    databaseUrl,
    callSimulator,
    async createUser(options = {}) {
      const user = await callSimulator('POST', '/users', options);
      return { ...user, api: createApiClient({ baseUrl: apiUrl, token: user.token }) };
    },
    async readSignInCode(phone) {
      const { items } = await callSimulator('GET', `/messages?phone=${encodeURIComponent(phone)}`);
      return /\d{6}/.exec(items[0].text)[0];
    },
    /** Signs in to an existing account through the API. Without `pin`, the session has passed only the code. */
    async signIn(phone, pin, deviceName) {
      const publicApi = createApiClient({ baseUrl: apiUrl });
      await publicApi.requestSignInCode({ phone });
      const session = await publicApi.verifySignInCode({ phone, code: await this.readSignInCode(phone), deviceName });
      const api = createApiClient({ baseUrl: apiUrl, token: session.token });
      if (pin) {
        await api.unlockSession({ pin });
      }
      return { ...session, phone, pin, api };
    },
  };
}

/** Adds a new id and the PIN of `user` to `fields`. */
export function buildPaymentRequest(user, fields) {
  return { id: randomUUID(), authorization: { pin: user.pin }, ...fields };
}
