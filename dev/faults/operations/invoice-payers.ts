import { setTimeout as waitFor } from 'node:timers/promises';
import { RejectionError } from '../../fakes/lnd/grpc-server.ts';
import type { OperationAudit } from '../audit/operation-audit.ts';
import { isAcknowledged } from '../record.ts';
import type { Operation } from '../simulation.ts';
import type { Wallet } from '../wallets.ts';
import { pickCurrency, pickOtherWallet, runCompetingRequests } from './choices.ts';
import { expectDebit, previewTransfer, type Transfer, type TransferTerms } from './payments.ts';

const MAX_RACE_DELAY_MS = 150;

/** Waits about as long as a request takes, so that either side of a race can win. */
export function waitForRace({ random }: Operation): Promise<void> {
  return waitFor(random.pickInteger(0, MAX_RACE_DELAY_MS));
}

/** Pays an invoice of the node from the outside wallet. Returns the whole sats that the node has accepted. */
export async function payFromOutside({ context }: Operation, invoice: string, amountMsat: number): Promise<number> {
  try {
    await context.fakes.lnd.payInvoice({ invoice, amountMsat });
    return Math.floor(amountMsat / 1000);
  } catch (error) {
    if (error instanceof RejectionError) {
      return 0;
    }
    throw error;
  }
}

/** Opens an invoice or charge of `recipient` in one or two other wallets, each with either balance. */
export function previewInAppPayers(
  operation: Operation,
  recipient: Wallet,
  destination: string,
): Promise<TransferTerms[]> {
  return runCompetingRequests(operation, () =>
    previewTransfer(operation, pickOtherWallet(operation, recipient), {
      destination,
      currency: pickCurrency(operation),
    }),
  );
}

/** Expects one of the acknowledged `transfers` to have paid, unless the outside wallet did. Returns that transfer. */
export function expectSinglePayer(
  audit: OperationAudit,
  transfers: Transfer[],
  outsideSats: number,
): Transfer | undefined {
  const transfer = audit.expectCompletion(transfers, outsideSats === 0 && transfers.some(isAcknowledged));
  if (transfer) {
    expectDebit(audit, transfer);
  }
  return transfer;
}
