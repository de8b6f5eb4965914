import { z } from 'zod';
import { createHttpsJsonClient, type HttpsClientConfig } from '../https-json-client.ts';
import type { PushGateway } from './push-gateway.ts';

// The `message` field of a failure quotes the push token, so it is not read.
const failureSchema = z.object({
  status: z.literal('error'),
  details: z.object({ error: z.string().optional() }).optional(),
});
const ticketSchema = z.union([z.object({ status: z.literal('ok'), id: z.string() }), failureSchema]);
const receiptSchema = z.union([z.object({ status: z.literal('ok') }), failureSchema]);

/** Implements https://docs.expo.dev/push-notifications/sending-notifications/. */
export function createExpoPushGateway(config: HttpsClientConfig): PushGateway {
  const { sendRequest, close } = createHttpsJsonClient(config);
  return {
    async sendMessages(messages) {
      const { data } = await sendRequest({
        method: 'POST',
        path: '/--/api/v2/push/send',
        body: messages.map((message) => ({ ...message, sound: 'default', priority: 'high', channelId: 'default' })),
        responseSchemas: { 200: z.object({ data: z.array(ticketSchema).length(messages.length) }) },
      });
      return data;
    },
    async getReceipts(ids) {
      const { data } = await sendRequest({
        method: 'POST',
        path: '/--/api/v2/push/getReceipts',
        body: { ids },
        responseSchemas: { 200: z.object({ data: z.record(z.string(), receiptSchema) }) },
      });
      return data;
    },
    close,
  };
}
