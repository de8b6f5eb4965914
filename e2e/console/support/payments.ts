import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createApiClient } from '@wallet/api';
import { createExternalInvoice } from '../../support/bitcoin-steps.ts';
import { buildPaymentRequest } from '../../support/create-backend-driver.ts';

const OVERDUE_DELAY_SECONDS = 11 * 60;

/** Has a new ATM claim a $100 withdrawal code of a user who had $250. `reportCash` sends the machine's report. */
export async function claimCashCode(backend, { fullName = 'Elena Cruz', atmName = 'Mercado Central' } = {}) {
  const user = await backend.createUser({ fullName, usdCents: 25_000 });
  const atm = await backend.callSimulator('POST', '/atms', { name: atmName });
  const atmApi = createApiClient({ baseUrl: backend.apiUrl, token: atm.credential });
  const { id, code } = await user.api.createCashCode(
    buildPaymentRequest(user, { atmId: atm.id, type: 'withdraw', usdCents: 10_000 }),
  );
  const claim = await atmApi.claimCashCode({ id: randomUUID(), phone: user.phone, code });
  return { id, user, reportCash: (usdCents) => atmApi.reportClaim(claim.id, { usdCents }) };
}

/** Claims a cash code, sends no report, and advances the clock until the payment is overdue. */
export async function createOverdueCashCode(backend, options) {
  const cashCode = await claimCashCode(backend, options);
  await backend.callSimulator('POST', '/clock', { advanceSeconds: OVERDUE_DELAY_SECONDS });
  return cashCode;
}

/** Has the ATM `atmName` report that it dispensed $100, and then $60, which the server rejects. */
export async function createRefusedAtmReport(backend, atmName) {
  const cashCode = await claimCashCode(backend, { atmName });
  await cashCode.reportCash(10_000);
  await expect(cashCode.reportCash(6000)).rejects.toMatchObject({ code: 'atm_report_conflict' });
  return cashCode;
}

/** Sends 21,000 of a user's 50,000 sats, deletes the node's record, and advances the clock until it is overdue. */
export async function createLostLightningPayment(backend) {
  const user = await backend.createUser({ fullName: 'Rebeca Monge', btcSats: 50_000 });
  const destination = await createExternalInvoice(backend, { outcome: 'hold' });
  const { id } = await user.api.createTransfer(
    buildPaymentRequest(user, { destination, currency: 'BTC', maxFeeAmount: 1000 }),
  );
  const { preimages } = await backend.callSimulator('DELETE', '/lightning/held-payments');
  await backend.callSimulator('POST', '/clock', { advanceSeconds: OVERDUE_DELAY_SECONDS });
  return { id, user, preimage: preimages[0] };
}

/** Returns a user with a canceled invoice for 50,000 sats, of which the node kept 20,000. */
export async function createPartialInvoice(backend) {
  const user = await backend.createUser();
  const { paymentRequest } = await user.api.createInvoice({ rail: 'lightning', amountSats: 50_000 });
  await backend.callSimulator('POST', '/lightning/payments', { invoice: paymentRequest, lostSats: 30_000 });
  return user;
}
