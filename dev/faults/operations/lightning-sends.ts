import type { Currency } from '@wallet/domain';
import pLimit from 'p-limit';
import { decodePaymentRequest } from '../../fakes/lnd/payment-requests.ts';
import { getCentsRoundingUp, getSatsRoundingDown } from '../audit/conversion.ts';
import type { OperationAudit } from '../audit/operation-audit.ts';
import { getSpentSats } from '../audit/rail-totals.ts';
import type { AuditCheck } from '../record.ts';
import type { Operation } from '../simulation.ts';
import { pickAmount, pickWallet, runCompetingRequests } from './choices.ts';
import { previewTransfer, submitTransfer, type Transfer } from './payments.ts';

interface OutsideInvoice {
  destination: string;
  /** Returns what the node has spent on the invoice. */
  getNodeCostSats: () => number;
  /** The routing fee of a successful payment, rounded up. */
  feeSats: number;
}

/** Creates an invoice whose payment succeeds, fails or is held. Its routing fee is below the smallest fee limit. */
export async function createOutsideInvoice(
  { context, random }: Operation,
  amountMsat?: number,
): Promise<OutsideInvoice> {
  const { lnd } = context.fakes;
  const outcome = random.pickItem(['succeed', 'succeed', 'succeed', 'succeed', 'hold', 'hold', 'fail', 'reject']);
  const feeMsat = random.pickInteger(0, 9000);
  const destination = await lnd.createInvoice({ amountMsat, outcome, feeMsat });
  const { paymentHash } = decodePaymentRequest(destination);
  return {
    destination,
    feeSats: Math.ceil(feeMsat / 1000),
    getNodeCostSats: () => getSpentSats(lnd.state.payments.get(paymentHash)),
  };
}

/** A payment from dollars costs what the node spent. If it ended late, the rest of its reservation returns as sats. */
export function expectDollarCost(audit: OperationAudit, transfer: Transfer, spentSats: number): void {
  const { amount, feeAmount, counterAmount = 0, rateUsdPerBtc = 0 } = transfer.preview;
  const centsPerBtc = Math.round(rateUsdPerBtc * 100);
  const costCents = spentSats === 0 ? 0 : Math.max(amount, getCentsRoundingUp(spentSats, centsPerBtc));
  audit.changeBalance(transfer.payer, 'USD', -costCents);

  if (audit.findRow(transfer)?.returnedSats) {
    const unspentCents = amount + feeAmount - costCents;
    const unspentSats = counterAmount + getSatsRoundingDown(feeAmount, centsPerBtc) - spentSats;
    audit.changeBalance(transfer.payer, 'USD', -unspentCents);
    audit.changeBalance(transfer.payer, 'BTC', Math.min(unspentSats, getSatsRoundingDown(unspentCents, centsPerBtc)));
  }
}

/** Pays an outside invoice. A second payer competes with the first, or retries after it. */
export async function sendLightning(operation: Operation, currency: Currency): Promise<AuditCheck> {
  const { random } = operation;
  const amountMsat = random.pickBoolean(70) ? pickAmount(operation, 'BTC') * 1000 + random.pickItem([0, 1]) : undefined;
  const { destination, feeSats, getNodeCostSats } = await createOutsideInvoice(operation, amountMsat);
  const amount = amountMsat ? undefined : pickAmount(operation, currency);
  const termsList = await runCompetingRequests(operation, () =>
    previewTransfer(operation, pickWallet(operation), { destination, currency, amount }),
  );
  const transfers = await pLimit(random.pickItem([1, 2])).map(termsList, (terms) => submitTransfer(operation, terms));

  return (audit) => {
    const paidTransfer = audit.expectCompletion(transfers, getNodeCostSats() > 0);
    const expectedSats = paidTransfer && (paidTransfer.preview.counterAmount ?? paidTransfer.preview.amount) + feeSats;
    if (expectedSats && getNodeCostSats() !== expectedSats) {
      audit.addViolation(`the node has spent costSats=${getNodeCostSats()}, expected ${expectedSats}`);
    }
    for (const transfer of transfers) {
      const spentSats = transfer === paidTransfer ? getNodeCostSats() : 0;
      if (currency === 'USD') {
        expectDollarCost(audit, transfer, spentSats);
      } else {
        audit.changeBalance(transfer.payer, 'BTC', -spentSats);
      }
    }
    return paidTransfer !== undefined;
  };
}
