import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import {
  type handleServerStreamingCall,
  type handleUnaryCall,
  type Metadata,
  Server,
  ServerCredentials,
  status,
} from '@grpc/grpc-js';
import type { LndSettings } from '@wallet/server/gateways/lnd/connection.ts';
import type { MethodDefinition } from '@wallet/server/gateways/lnd/protos.ts';
import { generateTlsCertificate } from '../tls-certificate.ts';
import { createReliableTransport, type Transport } from '../transport.ts';

/** A request that the fake rejects. gRPC reports `code`, and the simulator responds with `statusCode`. */
export class RejectionError extends Error {
  readonly code: status;
  readonly statusCode = 422;

  constructor(message: string, code: status = status.UNKNOWN) {
    super(message);
    this.code = code;
  }
}

/** `dropRequest` and `reject` execute nothing. `dropResponse` executes the request. */
type Fault = 'dropRequest' | 'dropResponse' | 'reject';

export interface RpcRegistry {
  /** For a streaming method, the result of `handleRequest` is the only message. */
  addMethod: <Input extends object, Response extends object, Request, Output>(
    method: MethodDefinition<Input, Response, Request, Output>,
    handleRequest: (request: Request) => NoInfer<Response | Promise<Response>>,
  ) => void;
  addSubscription: <Input extends object, Response extends object, Request, Output>(
    method: MethodDefinition<Input, Response, Request, Output>,
    subscribe: (sendMessage: (message: NoInfer<Response>) => void) => () => void,
  ) => void;
}

export interface GrpcServer extends RpcRegistry {
  getSettings: () => LndSettings;
  isOnline: () => boolean;
  /** Listens on the same port as before, or closes the port and every connection. */
  setOnline: (isOnline: boolean) => Promise<void>;
  /** Applies `fault` to the next call of `methodName`, such as `SendPaymentV2`. */
  injectFault: (methodName: string, fault: Fault) => void;
  transport: Transport;
}

/** Creates a loopback gRPC server that, like LND, requires TLS and a macaroon. It starts offline. */
export async function createGrpcServer(): Promise<GrpcServer> {
  const { cert, key } = await generateTlsCertificate();
  const macaroon = randomBytes(32);
  const services: Parameters<Server['addService']>[] = [];
  const faults = new Map<string, Fault>();
  const transport = createReliableTransport();
  let server: Server | null = null;
  let port = 0;

  async function requireDelivery(methodName: string, direction: 'request' | 'response'): Promise<void> {
    if (!(await transport.transmitMessage(methodName, direction))) {
      throw new RejectionError(`the ${direction} was lost`, status.UNAVAILABLE);
    }
  }

  async function executeCall<Result>(
    path: string,
    metadata: Metadata,
    execute: () => Result,
  ): Promise<Awaited<Result>> {
    if (metadata.get('macaroon')[0] !== macaroon.toString('hex')) {
      throw new RejectionError('verification failed: signature mismatch after caveat verification');
    }
    const methodName = path.slice(path.lastIndexOf('/') + 1);
    const fault = faults.get(methodName);
    faults.delete(methodName);
    if (!fault) {
      await requireDelivery(methodName, 'request');
      try {
        return await execute();
      } finally {
        await requireDelivery(methodName, 'response');
      }
    }
    if (fault === 'dropResponse') {
      await execute();
    }
    throw new RejectionError(`injected fault=${fault}`, fault === 'reject' ? status.UNKNOWN : status.UNAVAILABLE);
  }

  async function setOnline(isOnline: boolean): Promise<void> {
    if (!isOnline) {
      server?.forceShutdown();
      server = null;
    } else if (!server) {
      server = new Server();
      for (const service of services) {
        server.addService(...service);
      }
      const credentials = ServerCredentials.createSsl(null, [
        { cert_chain: Buffer.from(cert), private_key: Buffer.from(key) },
      ]);
      port = await promisify(server.bindAsync.bind(server))(`127.0.0.1:${port}`, credentials);
    }
  }

  return {
    ...createRegistry(services, executeCall),
    getSettings: () => ({ address: `localhost:${port}`, tlsCertificate: cert, macaroon, network: 'regtest' }),
    isOnline: () => server !== null,
    setOnline,
    transport,
    injectFault: (methodName, fault) => faults.set(methodName, fault),
  };
}

function createRegistry(
  services: Parameters<Server['addService']>[],
  executeCall: <Result>(path: string, metadata: Metadata, execute: () => Result) => Promise<Awaited<Result>>,
): RpcRegistry {
  return {
    addMethod(method, handleRequest) {
      type Request = Parameters<typeof handleRequest>[0];
      const handleUnary: handleUnaryCall<Request, unknown> = ({ metadata, request }, respond) => {
        executeCall(method.path, metadata, () => handleRequest(request)).then(
          (result) => respond(null, result),
          respond,
        );
      };
      const handleStream: handleServerStreamingCall<Request, unknown> = (call) => {
        handleUnary(call, (error, result) =>
          error ? call.emit('error', error) : call.write(result, () => call.end()),
        );
      };
      services.push([{ method }, { method: method.responseStream ? handleStream : handleUnary }]);
    },

    addSubscription(method, subscribe) {
      const handleStream: handleServerStreamingCall<unknown, unknown> = (call) => {
        executeCall(method.path, call.metadata, () => {
          const unsubscribe = subscribe((message) => call.write(message));
          call.once('cancelled', unsubscribe);
        }).catch((error: unknown) => call.emit('error', error));
      };
      services.push([{ method }, { method: handleStream }]);
    },
  };
}
