import { Transform } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import { getOperator } from '../auth/access-control.ts';
import { buildOverloadError } from './admission-control.ts';
import type { ApiError } from './api-error.ts';
import type { Server } from './server.ts';

/** The bodies of all uploads in one process. Parsing and decoding need about four times as much memory. */
export const MAX_BUFFERED_UPLOAD_BYTES = 20 * 1024 * 1024;
export const PROGRESS_INTERVAL_MS = 15_000;
/** Each interval must deliver this share of the body, so an upload lasts at most the app's timeout of two minutes. */
const MIN_PROGRESS_RATIO = 1 / 8;
/** Assumed for a chunked body, which declares no length. */
const TYPICAL_BODY_BYTES = 1024 * 1024;

/** Every upload route requires a user or an operator. */
function getAccountId(request: FastifyRequest): string {
  return request.caller && 'userId' in request.caller ? request.caller.userId : getOperator(request).operatorId;
}

function disconnectIfSlow({ raw, socket }: FastifyRequest, bodyBytes: number): void {
  let previousBytesRead = socket.bytesRead;
  const timer = setInterval(() => {
    if (!raw.complete && socket.bytesRead - previousBytesRead < bodyBytes * MIN_PROGRESS_RATIO) {
      raw.destroy();
    }
    previousBytesRead = socket.bytesRead;
  }, PROGRESS_INTERVAL_MS);
  raw.once('close', () => clearInterval(timer));
}

/** Bounds the memory and the duration of uploads. Call it after the access control and the admission control. */
export function registerUploadLimits(server: Server): void {
  const receivedBytesByRequest = new Map<FastifyRequest, number>();

  /** The uploads of one account share the body limit of one request, so no account can fill the buffer. */
  function findBufferError(request: FastifyRequest, addedBytes: number): ApiError | undefined {
    let totalBytes = addedBytes;
    let accountBytes = addedBytes;
    for (const [upload, receivedBytes] of receivedBytesByRequest) {
      totalBytes += receivedBytes;
      accountBytes += getAccountId(upload) === getAccountId(request) ? receivedBytes : 0;
    }
    if (totalBytes > MAX_BUFFERED_UPLOAD_BYTES) {
      return buildOverloadError(`totalBytes=${totalBytes} exceeds the upload buffer`);
    }
    // Fastify rejects a single body above the limit with 413.
    const requestBytes = addedBytes + (receivedBytesByRequest.get(request) ?? 0);
    const { bodyLimit } = request.routeOptions;
    return accountBytes > bodyLimit && requestBytes <= bodyLimit
      ? buildOverloadError(`accountBytes=${accountBytes} exceeds bodyLimit=${bodyLimit}`)
      : undefined;
  }

  /** Only bytes that have arrived count, so declaring a length occupies nothing. */
  function createByteCounter(request: FastifyRequest): Transform {
    receivedBytesByRequest.set(request, 0);
    return new Transform({
      transform(chunk: Buffer, _encoding, done) {
        const error = findBufferError(request, chunk.length);
        const receivedBytes = receivedBytesByRequest.get(request);
        if (receivedBytes !== undefined) {
          receivedBytesByRequest.set(request, receivedBytes + chunk.length);
        }
        done(error, chunk);
      },
      // Fastify handles this stream's error while it reads the body. It has no listener after an earlier rejection.
    }).on('error', () => receivedBytesByRequest.delete(request));
  }

  server.addHook('preParsing', (request, _reply, payload, done) => {
    if (request.routeClass !== 'upload' || request.raw.destroyed) {
      done();
      return;
    }
    // Fastify rejects a length above `bodyLimit` with 413 after this hook.
    const bodyBytes = Math.min(
      Number(request.headers['content-length'] ?? TYPICAL_BODY_BYTES),
      request.routeOptions.bodyLimit,
    );
    const error = findBufferError(request, bodyBytes);
    if (error) {
      done(error);
      return;
    }
    disconnectIfSlow(request, bodyBytes);
    // An interrupted upload gets no response. A complete one is counted until its handler has ended.
    request.raw.once('close', () => request.raw.readableEnded || receivedBytesByRequest.delete(request));
    done(null, payload.pipe(createByteCounter(request)));
  });

  server.addHook('onSend', (request, _reply, _payload, done) => {
    receivedBytesByRequest.delete(request);
    done();
  });
}
