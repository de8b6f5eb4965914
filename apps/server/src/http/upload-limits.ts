import type { FastifyRequest } from 'fastify';
import { buildOverloadError } from './admission-control.ts';
import type { Server } from './server.ts';

/** The bodies of all uploads in one process. Parsing and decoding need about four times as much memory. */
export const MAX_BUFFERED_UPLOAD_BYTES = 16 * 1024 * 1024;
export const PROGRESS_INTERVAL_MS = 15_000;
/** Each interval must deliver this share of the body, so an upload lasts at most the app's timeout of two minutes. */
const MIN_PROGRESS_RATIO = 1 / 8;

/** Returns the most bytes that the body can have. Fastify refuses a larger Content-Length before it reads the body. */
function getMaxBodyBytes({ headers, routeOptions }: FastifyRequest): number {
  return Math.min(Number(headers['content-length'] ?? Infinity), routeOptions.bodyLimit);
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
  const reservedBytesByRequest = new Map<FastifyRequest, number>();

  server.addHook('preParsing', (request, _reply, _payload, done) => {
    if (request.routeClass !== 'upload' || request.raw.destroyed) {
      done();
      return;
    }
    const bodyBytes = getMaxBodyBytes(request);
    const totalBytes = reservedBytesByRequest.values().reduce((sum, byteCount) => sum + byteCount, bodyBytes);
    if (totalBytes > MAX_BUFFERED_UPLOAD_BYTES) {
      done(buildOverloadError(`totalBytes=${totalBytes} exceeds the upload buffer`));
      return;
    }
    reservedBytesByRequest.set(request, bodyBytes);
    disconnectIfSlow(request, bodyBytes);
    // An interrupted upload may get no response. A complete one keeps its reservation until the handler has ended.
    request.raw.once('close', () => request.raw.readableEnded || reservedBytesByRequest.delete(request));
    done();
  });

  server.addHook('onSend', (request, _reply, _payload, done) => {
    reservedBytesByRequest.delete(request);
    done();
  });
}
