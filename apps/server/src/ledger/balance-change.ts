import { type Currency, isIncomingType, TRANSACTION_TYPES } from '@wallet/domain';
import { type RawBuilder, sql } from 'kysely';

export const INCOMING_TYPES = TRANSACTION_TYPES.filter(isIncomingType);

/**
 * Selects what the transaction with the alias `history` has added to its wallet's available balance in `currency`.
 * A receivable is the part of a reversal or correction that the balance could not cover.
 */
export function selectBalanceChange(currency: Currency): RawBuilder<number> {
  return sql`case
    when history.currency <> ${currency} then case when history.type = 'convert' then history.output_amount else 0 end
    else coalesce((select amount from receivables where transaction_id = history.id), 0) + case
      when history.type = any(${INCOMING_TYPES}) then case when history.status = 'completed' then history.amount else 0 end
      when history.status in ('pending', 'completed') then -(history.amount + history.fee_amount)
      else 0
    end
  end`;
}
