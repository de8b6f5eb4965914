import type { Device, Page, PushRegistration } from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface DevicesClient {
  /** Lists this device first, then the others, newest first. */
  listDevices: () => Promise<Page<Device>>;
  revokeDevice: (id: string) => Promise<void>;
  /** Needs a session that has passed the PIN. Repeat it when the token or the language changes. Sign-out ends it. */
  registerPushToken: (body: PushRegistration) => Promise<void>;
  removePushToken: () => Promise<void>;
}

export function createDevicesClient(sendRequest: SendRequest): DevicesClient {
  return {
    listDevices: () => sendRequest('GET', '/devices'),
    revokeDevice: (id) => sendRequest('DELETE', `/devices/${id}`),
    registerPushToken: (body) => sendRequest('PUT', '/push-token', { body }),
    removePushToken: () => sendRequest('DELETE', '/push-token'),
  };
}
