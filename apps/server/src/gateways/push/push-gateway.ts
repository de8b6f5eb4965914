import type { NotificationData } from '@wallet/api';

/** The most messages in one request to Expo's push service. */
export const MAX_PUSH_BATCH_SIZE = 100;

export interface PushMessage {
  /** The push token. */
  to: string;
  title: string;
  body: string;
  data: NotificationData;
}

/** `details.error` is a code such as `DeviceNotRegistered`. */
export interface PushFailure {
  status: 'error';
  details?: { error?: string };
}

export interface PushGateway {
  /** Returns one ticket per message, in order. Rejects if the request as a whole fails. */
  sendMessages: (messages: PushMessage[]) => Promise<({ status: 'ok'; id: string } | PushFailure)[]>;
  /** Returns the delivery result by ticket id. A ticket that has no result is omitted. */
  getReceipts: (ticketIds: string[]) => Promise<Record<string, { status: 'ok' } | PushFailure>>;
  close: () => Promise<void>;
}
