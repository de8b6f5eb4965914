import type { Clock } from '@wallet/server/clock.ts';
import type { SmsGateway, SmsMessage } from '@wallet/server/gateways/sms/sms-gateway.ts';
import type { Logger } from 'pino';

const MAX_MESSAGE_COUNT = 5000;

export interface SentMessage extends SmsMessage {
  sentAt: string;
}

export interface FakeSmsGateway extends SmsGateway {
  /** Returns the messages to `phone`, or to every phone, newest first. */
  listMessages: (phone?: string) => SentMessage[];
}

/** Writes each message to the log and keeps it for the simulator. */
export function createFakeSmsGateway(clock: Clock, logger: Logger): FakeSmsGateway {
  const messages: SentMessage[] = [];
  return {
    sendMessage(message) {
      messages.unshift({ ...message, sentAt: clock.getNow().toISOString() });
      messages.splice(MAX_MESSAGE_COUNT);
      // The development log level is `warn`, which hides the request lines.
      logger.child({}, { level: 'info' }).info(`SMS to ${message.phone}: ${message.text}`);
      return Promise.resolve();
    },
    listMessages: (phone) => messages.filter((message) => phone === undefined || message.phone === phone),
  };
}
