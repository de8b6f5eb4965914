import { addAbortListener } from 'node:events';
import { Client, connectivityState, credentials, Metadata, type ServiceError, status } from '@grpc/grpc-js';
import type { BitcoinNetwork } from '@wallet/domain';
import { ApiError } from '../../http/api-error.ts';
import { LndError } from './lnd-error.ts';
import { LIGHTNING } from './protos.ts';

export interface LndSettings {
  /** `host:port` */
  address: string;
  tlsCertificate: string;
  macaroon: Buffer;
  network: BitcoinNetwork;
}

interface Method<Request, Response> {
  path: string;
  requestSerialize: (request: Request) => Buffer;
  responseDeserialize: (bytes: Buffer) => Response;
}

type Call = <Request, Response>(
  method: Method<Request, Response>,
  request: NoInfer<Request>,
  timeoutMs?: number,
) => Promise<Response>;

export interface LndConnection {
  /** Returns the public key of the only node that this connection ever talks to. */
  getPublicKey: () => Promise<string>;
  callUnary: Call;
  /** Returns the first message of a server stream and cancels the stream. */
  readFirstMessage: Call;
  readStream: <Request, Response>(
    method: Method<Request, Response>,
    request: NoInfer<Request>,
    options: { signal?: AbortSignal; deadline?: number },
  ) => AsyncIterable<Response>;
  close: () => void;
}

const DEFAULT_TIMEOUT_MS = 5000;
const MIN_MINOR_VERSION = 21;
const CHANNEL_OPTIONS = {
  // A retry or a shared subchannel would use a connection that `requireCompatibleNode` has not checked.
  'grpc.enable_retries': 0,
  'grpc.use_local_subchannel_pool': 1,
  'grpc.enable_http_proxy': 0,
  'grpc.service_config_disable_resolution': 1,
  'grpc.keepalive_time_ms': 30_000,
  'grpc.max_receive_message_length': -1,
};

function createClient({ address, tlsCertificate, macaroon }: LndSettings): Client {
  const metadata = new Metadata();
  metadata.set('macaroon', macaroon.toString('hex'));
  const channelCredentials = credentials.combineChannelCredentials(
    credentials.createSsl(Buffer.from(tlsCertificate)),
    credentials.createFromMetadataGenerator((_options, callback) => callback(null, metadata)),
  );
  return new Client(address, channelCredentials, CHANNEL_OPTIONS);
}

function sendUnaryRequest<Request, Response>(
  client: Client,
  { path, requestSerialize, responseDeserialize }: Method<Request, Response>,
  request: Request,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Response> {
  const options = { deadline: Date.now() + timeoutMs };
  return new Promise((resolve, reject) => {
    client.makeUnaryRequest(path, requestSerialize, responseDeserialize, request, options, (error, response) =>
      error ? reject(new LndError(path, error)) : resolve(response as Response),
    );
  });
}

/** Checks the node's network and version, and returns its public key. */
async function requireCompatibleNode(client: Client, expectedNetwork: BitcoinNetwork): Promise<string> {
  const { chains, version, identityPubkey } = await sendUnaryRequest(client, LIGHTNING.GetInfo, {});
  const network = chains[0]?.network;
  if (network !== expectedNetwork) {
    throw new ApiError('bitcoin_unavailable', `the node has network=${network}, expected ${expectedNetwork}`);
  }
  const [majorVersion, minorVersion = 0] = version.split('.').map(Number);
  if (majorVersion === 0 && minorVersion < MIN_MINOR_VERSION) {
    throw new ApiError(
      'bitcoin_unavailable',
      `the node has version=${version}, expected 0.${MIN_MINOR_VERSION} or later`,
    );
  }
  return identityPubkey;
}

/**
 * Connects on first use and again after each disconnection, and checks the node each time. It pins the first node's
 * public key, so two responses of one connection never come from different nodes.
 */
export function createLndConnection(settings: LndSettings): LndConnection {
  let pinnedPublicKey = '';
  let client: Client | null = null;
  let pendingClient: Promise<Client> | null = null;

  async function connectClient(): Promise<Client> {
    client?.close();
    client = createClient(settings);
    try {
      const publicKey = await requireCompatibleNode(client, settings.network);
      pinnedPublicKey ||= publicKey;
      if (publicKey !== pinnedPublicKey) {
        throw new ApiError('bitcoin_unavailable', `the node has publicKey=${publicKey}, expected ${pinnedPublicKey}`);
      }
      return client;
    } catch (error) {
      client.close();
      throw error;
    } finally {
      pendingClient = null;
    }
  }

  async function getClient(): Promise<Client> {
    if (!pendingClient && client?.getChannel().getConnectivityState(false) === connectivityState.READY) {
      return client;
    }
    pendingClient ??= connectClient();
    return pendingClient;
  }

  async function* readStream<Request, Response>(
    { path, requestSerialize, responseDeserialize }: Method<Request, Response>,
    request: Request,
    { signal, deadline }: { signal?: AbortSignal; deadline?: number },
  ): AsyncIterable<Response> {
    const readyClient = await getClient();
    const stream = readyClient.makeServerStreamRequest(path, requestSerialize, responseDeserialize, request, {
      deadline,
    });
    const abortListener = signal && addAbortListener(signal, () => stream.cancel());
    try {
      yield* stream as AsyncIterable<Response>;
    } catch (error) {
      if (!signal?.aborted) {
        throw new LndError(path, error as ServiceError);
      }
    } finally {
      abortListener?.[Symbol.dispose]();
      // Canceling emits an error event, which would terminate the process if it had no listener.
      stream.on('error', () => undefined).cancel();
    }
  }

  return {
    async getPublicKey() {
      await getClient();
      return pinnedPublicKey;
    },
    callUnary: async (method, request, timeoutMs) => sendUnaryRequest(await getClient(), method, request, timeoutMs),
    async readFirstMessage(method, request, timeoutMs = DEFAULT_TIMEOUT_MS) {
      for await (const message of readStream(method, request, { deadline: Date.now() + timeoutMs })) {
        return message;
      }
      throw new LndError(method.path, { code: status.UNAVAILABLE, details: 'the stream ended with no message' });
    },
    readStream,
    close: () => client?.close(),
  };
}
