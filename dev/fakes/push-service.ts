import { randomUUID } from 'node:crypto';
import type { Clock } from '@wallet/server/clock.ts';
import { createExpoPushGateway } from '@wallet/server/gateways/push/expo-push-gateway.ts';
import { MAX_PUSH_BATCH_SIZE, type PushGateway } from '@wallet/server/gateways/push/push-gateway.ts';
import { z } from 'zod';
import { type FakeHttpsServer, startFakeHttpsServer } from './start-fake-https-server.ts';

const MAX_STORED_PUSH_COUNT = 5000;
const MAX_RECEIPT_BATCH_SIZE = 1000;
const NOT_REGISTERED = {
  status: 'error',
  message: 'Not a registered recipient',
  details: { error: 'DeviceNotRegistered' },
};

const messageSchema = z.object({
  to: z.string(),
  title: z.string(),
  body: z.string(),
  data: z.record(z.string(), z.string()),
});

export type SentPush = z.infer<typeof messageSchema> & { id: string; sentAt: string };

export interface FakePushService {
  gateway: PushGateway;
  server: FakeHttpsServer;
  /** The tokens of uninstalled apps, each with the response that reports it. */
  unregisteredTokens: Map<string, 'ticket' | 'receipt'>;
  /** Returns the accepted messages to `pushToken`, or to every token, newest first. */
  listPushes: (pushToken?: string) => SentPush[];
  stop: () => Promise<void>;
}

/** Starts a loopback server with the protocol of Expo's push service. It delivers nothing to a phone. */
export async function startFakePushService(clock: Clock): Promise<FakePushService> {
  const pushes: SentPush[] = [];
  const unregisteredTokens: FakePushService['unregisteredTokens'] = new Map();

  function acceptMessage(message: z.infer<typeof messageSchema>): object {
    if (unregisteredTokens.get(message.to) === 'ticket') {
      return NOT_REGISTERED;
    }
    const id = randomUUID();
    pushes.unshift({ ...message, id, sentAt: clock.getNow().toISOString() });
    pushes.splice(MAX_STORED_PUSH_COUNT);
    return { status: 'ok', id };
  }

  function buildReceipt({ id, to }: SentPush): [string, object] {
    return [id, unregisteredTokens.has(to) ? NOT_REGISTERED : { status: 'ok' }];
  }

  const server = await startFakeHttpsServer((routes) => {
    routes.post('/--/api/v2/push/send', {
      schema: { body: z.array(messageSchema).min(1).max(MAX_PUSH_BATCH_SIZE) },
      handler: ({ body }) => ({ data: body.map(acceptMessage) }),
    });
    routes.post('/--/api/v2/push/getReceipts', {
      schema: { body: z.object({ ids: z.array(z.string()).min(1).max(MAX_RECEIPT_BATCH_SIZE) }) },
      handler: ({ body }) => ({
        data: Object.fromEntries(pushes.filter(({ id }) => body.ids.includes(id)).map(buildReceipt)),
      }),
    });
  });
  const gateway = createExpoPushGateway(server.clientConfig);

  return {
    gateway,
    server,
    unregisteredTokens,
    listPushes: (pushToken) => pushes.filter(({ to }) => pushToken === undefined || to === pushToken),
    async stop() {
      await gateway.close();
      await server.stop();
    },
  };
}
