import { type StatusObject, status } from '@grpc/grpc-js';
import { ApiError } from '../../http/api-error.ts';

/** A failed RPC. It says nothing about whether the node executed the request. */
export class LndError extends ApiError {
  readonly grpcCode: status;

  constructor(path: string, { code, details }: Pick<StatusObject, 'code' | 'details'>) {
    super('bitcoin_unavailable', `rpc=${path} failed with code=${status[code]}: ${details}`);
    this.grpcCode = code;
  }
}

export function hasGrpcCode(error: unknown, ...codes: status[]): error is LndError {
  return error instanceof LndError && codes.includes(error.grpcCode);
}

/** Returns the result of `response`, or null if the RPC fails with one of `codes`. */
export async function catchGrpcCodes<Result>(response: Promise<Result>, ...codes: status[]): Promise<Result | null> {
  try {
    return await response;
  } catch (error) {
    if (hasGrpcCode(error, ...codes)) {
      return null;
    }
    throw error;
  }
}
