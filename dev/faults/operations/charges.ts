import type { Charge } from '@wallet/api';
import type { ChargeRail, Currency } from '@wallet/domain';
import type { Receipt } from '../audit/operation-audit.ts';
import { verifyAmount, verifyExchange } from '../audit/terms.ts';
import { callApi, sendRequestWithFaults } from '../client.ts';
import type { AuditCheck } from '../record.ts';
import type { Operation } from '../simulation.ts';
import type { Wallet } from '../wallets.ts';
import { pickAmount, pickBusiness } from './choices.ts';
import { expectSinglePayer, payFromOutside, previewInAppPayers, waitForRace } from './invoice-payers.ts';
import { submitTransfer } from './payments.ts';

async function createCharge(operation: Operation, business: Wallet, rail: ChargeRail): Promise<Charge> {
  const request = { rail, usdCents: pickAmount(operation, 'USD'), note: operation.note };
  const charge = await callApi(operation, business.owner.token, (api) => api.createCharge(request));
  const { usdCents, amountSats, rateUsdPerBtc } = charge;
  verifyAmount(operation, usdCents, request.usdCents);
  if (amountSats && rateUsdPerBtc) {
    verifyExchange(operation, {
      inputCurrency: 'BTC',
      inputAmount: amountSats,
      outputAmount: usdCents,
      usdPerBtc: rateUsdPerBtc,
    });
  }
  return charge;
}

/** Sometimes lets the seller cancel the charge while it is being paid. */
function scheduleCancellation(operation: Operation, business: Wallet, { id }: Charge): void {
  if (operation.random.pickBoolean(15)) {
    operation.scheduler.scheduleTask(0, () =>
      sendRequestWithFaults(operation, { token: business.owner.token, send: (api) => api.cancelCharge(id) }),
    );
  }
}

function buildSaleReceipt(business: Wallet, { amountSats, usdCents }: Charge, paidCurrency: Currency): Receipt {
  return amountSats !== null && paidCurrency === 'BTC' && business.settlementCurrency === 'BTC'
    ? { currency: 'BTC', amount: amountSats }
    : { currency: 'USD', amount: usdCents };
}

export async function payChargeInApp(operation: Operation, rail: ChargeRail): Promise<AuditCheck> {
  const business = pickBusiness(operation);
  const charge = await createCharge(operation, business, rail);
  const termsList = await previewInAppPayers(operation, business, charge.paymentRequest);
  scheduleCancellation(operation, business, charge);
  const transfers = await Promise.all(termsList.map((terms) => submitTransfer(operation, terms)));
  for (const { payer, request, transaction } of transfers) {
    if (transaction?.status === 'completed') {
      const proceeds = buildSaleReceipt(business, charge, request.currency);
      operation.record.unrefundedInAppSales.push({ ...charge, business, payer, proceeds });
    }
  }

  return (audit) => {
    const transfer = expectSinglePayer(audit, transfers, 0);
    audit.expectReceipts(business, transfer ? [buildSaleReceipt(business, charge, transfer.request.currency)] : []);
    return transfer !== undefined;
  };
}

/** The outside wallet can pay more than the charge. The business receives the excess as sats. */
export async function payChargeFromOutside(operation: Operation): Promise<AuditCheck> {
  const business = pickBusiness(operation);
  const charge = await createCharge(operation, business, 'lightning');
  const excessSats = operation.random.pickItem([0, 0, 0, 25]);
  scheduleCancellation(operation, business, charge);
  await waitForRace(operation);
  const amountMsat = (Number(charge.amountSats) + excessSats) * 1000;
  const isPaid = (await payFromOutside(operation, charge.paymentRequest, amountMsat)) > 0;
  if (isPaid) {
    operation.record.outsideSales.push({ ...charge, business });
  }

  return (audit) => {
    const excess: Receipt[] = excessSats > 0 ? [{ currency: 'BTC', amount: excessSats }] : [];
    audit.expectReceipts(business, isPaid ? [buildSaleReceipt(business, charge, 'BTC'), ...excess] : []);
    return isPaid;
  };
}
