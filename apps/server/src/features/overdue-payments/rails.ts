import type { ExternalRail } from '@wallet/api/console';
import { findPause } from '../../auth/pauses.ts';
import type { Context } from '../../context.ts';
import type { RailInspection } from '../../jobs/rail-inspection.ts';
import { inspectClaim, REPORT_TIMEOUT_MINUTES } from '../atms/index.ts';
import { inspectBankTransfer } from '../banks/index.ts';
import { inspectLightningPayment } from '../lightning/index.ts';
import { inspectWithdrawal } from '../onchain/index.ts';
import { inspectTaxPayment } from '../taxes/index.ts';

interface RailRules {
  /** Counted from the payment's creation, or from the claim of a cash code. */
  overdueMinutes: number;
  inspectPayment: (context: Context, transactionId: string) => Promise<RailInspection>;
}

export const RAIL_RULES: Record<ExternalRail, RailRules> = {
  lightning: { overdueMinutes: 10, inspectPayment: inspectLightningPayment },
  onchain: { overdueMinutes: 90, inspectPayment: inspectWithdrawal },
  bank: { overdueMinutes: 30, inspectPayment: inspectBankTransfer },
  tax: { overdueMinutes: 30, inspectPayment: inspectTaxPayment },
  atm: { overdueMinutes: REPORT_TIMEOUT_MINUTES, inspectPayment: inspectClaim },
};

/** Queries the rail about a payment. Any failure is an unknown outcome, which permits no action. */
export async function inspectRail(
  context: Context,
  { id, rail }: { id: string; rail: ExternalRail },
): Promise<RailInspection> {
  try {
    const inspection = await RAIL_RULES[rail].inspectPayment(context, id);
    // A restored database can lack the record of a payment that has left.
    const isRestored = Boolean((await findPause(context.database, rail))?.restorePosition);
    return isRestored && inspection.state === 'notSent' ? { state: 'unknown' } : inspection;
  } catch (error) {
    context.logger.warn({ err: error, transactionId: id, rail }, 'a rail inspection failed');
    return { state: 'unreachable' };
  }
}
