import type { StandingPriceRequest } from '@wallet/api';
import type { RateInput } from '@wallet/api/console';
import { toCentsPerBtc } from '@wallet/domain';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { type Actor, recordAuditEvent } from '../audit/index.ts';
import { confirmRateInput, recordRateInput } from '../rates/index.ts';

function storeAuditedInput(
  { database, clock }: Context,
  operator: Actor,
  action: 'rate.setPrice' | 'rate.confirmStep',
  storeInput: (dbTransaction: DbTransaction, now: Date) => Promise<RateInput>,
): Promise<RateInput> {
  return database.transaction().execute(async (dbTransaction) => {
    const createdAt = clock.getNow();
    const input = await storeInput(dbTransaction, createdAt);
    const details = { usdPerBtc: input.usdPerBtc, isApplied: input.isApplied };
    await recordAuditEvent(dbTransaction, operator, { action, targetId: input.id, details, createdAt });
    return input;
  });
}

export function setOperatorPrice(
  context: Context,
  operator: Actor,
  { usdPerBtc }: StandingPriceRequest,
): Promise<RateInput> {
  return storeAuditedInput(context, operator, 'rate.setPrice', (dbTransaction, createdAt) =>
    recordRateInput(dbTransaction, { source: 'standingPrice', centsPerBtc: toCentsPerBtc(usdPerBtc), createdAt }),
  );
}

export function confirmRateStep(context: Context, operator: Actor, inputId: number): Promise<RateInput> {
  return storeAuditedInput(context, operator, 'rate.confirmStep', (dbTransaction, now) =>
    confirmRateInput(dbTransaction, inputId, now),
  );
}
