import type { Bank } from '@wallet/api';
import type { Context } from '../../context.ts';
import type { HolderQuery } from '../../gateways/bank/bank-gateway.ts';
import { ApiError } from '../../http/api-error.ts';

function throwUnavailable({ logger }: Context, error: unknown): never {
  logger.error({ err: error }, 'a request to the bank network failed');
  throw new ApiError('bank_unavailable', 'the bank network gave no valid response');
}

export function listBanks(context: Context): Promise<Bank[]> {
  return context.gateways.bank.listBanks().catch((error: unknown) => throwUnavailable(context, error));
}

export function verifyHolder(context: Context, query: HolderQuery): Promise<boolean> {
  return context.gateways.bank.verifyHolder(query).catch((error: unknown) => throwUnavailable(context, error));
}
