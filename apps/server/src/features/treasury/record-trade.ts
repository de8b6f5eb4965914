import type { Trade, TradeRequest } from '@wallet/api';
import { getTradeCentsPerBtc, MAX_AMOUNT, toUsdPerBtc } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { executeOnce } from '../../ledger/idempotency.ts';
import { recordInventoryChange } from '../../ledger/record-inventory-change.ts';
import { recordRateInput } from '../rates/index.ts';

/** Books a trade and offers its price as the rate. The trade has happened, so it is booked even at an implausible price. */
export async function recordTrade(context: Context, request: TradeRequest): Promise<Trade> {
  const { id, side, usdCents, btcSats } = request;
  const centsPerBtc = getTradeCentsPerBtc(usdCents, btcSats);
  if (centsPerBtc < 1 || centsPerBtc > MAX_AMOUNT) {
    throw new ApiError('rate_step_too_large', `centsPerBtc=${centsPerBtc} is out of range`);
  }

  await executeOnce(context, { name: 'trade', callerId: 'treasury', request }, async (dbTransaction) => {
    const createdAt = context.clock.getNow();
    const change = side === 'buy' ? { usdCents: -usdCents, btcSats } : { usdCents, btcSats: -btcSats };
    await recordRateInput(dbTransaction, { source: 'trade', tradeId: id, centsPerBtc, createdAt });
    await recordInventoryChange(dbTransaction, { ...change, id, kind: 'treasuryTrade', createdAt });
  });

  const { isApplied } = await context.database
    .selectFrom('rateInputs')
    .select('isApplied')
    .where('tradeId', '=', id)
    .executeTakeFirstOrThrow();
  return { id, usdPerBtc: toUsdPerBtc(centsPerBtc), isRateApplied: isApplied };
}
