import type { AuthorizationRequest, Device, Page, PushRegistration } from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface DevicesClient {
  /** Lists this device first, then the others, newest first. */
  listDevices: () => Promise<Page<Device>>;
  revokeDeviceSession: (id: string, body: AuthorizationRequest) => Promise<void>;
  /** Needs a session that has passed the PIN. Repeat it when the token or the language changes. Sign-out ends it. */
  registerPushToken: (body: PushRegistration) => Promise<void>;
  removePushToken: () => Promise<void>;
}

export function createDevicesClient(sendRequest: SendRequest): DevicesClient {
  return {
    listDevices: () => sendRequest('GET', '/devices'),
    revokeDeviceSession: (id, body) => sendRequest('POST', `/devices/${id}/revoke`, { body }),
    registerPushToken: (body) => sendRequest('PUT', '/push-token', { body }),
    removePushToken: () => sendRequest('DELETE', '/push-token'),
  };
}
