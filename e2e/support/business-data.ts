import { randomInt } from 'node:crypto';
import { buildPaymentRequest } from './create-backend-driver.ts';

export const TAX_ID = '0614-010100-001-9';

/** Returns a phone number that has no account. Jest cannot load the sample data's generator, which uses top-level await. */
export function generatePhone() {
  return `+50361${randomInt(100_000, 1_000_000)}`;
}

/** Creates a user whose business wallet holds `usdCents` and `btcSats`. */
export async function createOwner(backend, { usdCents = 0, btcSats = 0, tradeName = 'Pupusería La Ceiba' } = {}) {
  const owner = await backend.createUser({ usdCents, btcSats });
  const business = await owner.api.createBusiness({ legalName: 'La Ceiba, S.A. de C.V.', tradeName, taxId: TAX_ID });
  for (const [currency, amount] of Object.entries({ USD: usdCents, BTC: btcSats })) {
    if (amount > 0) {
      await owner.api.createTransfer(buildPaymentRequest(owner, { destination: business.username, currency, amount }));
    }
  }
  return { ...owner, walletId: business.walletId };
}

export async function assignTerminal(owner, employeePhone, name = 'Mostrador') {
  const { id } = await owner.api.createTerminal({ name });
  return owner.api.updateTerminal(id, { employeePhone, employeeName: 'Sofía' });
}

/** Creates a user whose session is in cashier mode at a new terminal of `owner`. */
export async function createCashier(backend, owner) {
  const cashier = await backend.createUser();
  const terminal = await assignTerminal(owner, cashier.phone);
  const { role } = await cashier.api.openTerminal({ terminalId: terminal.id });
  return { ...cashier, role, terminalId: terminal.id };
}

/** Creates a charge as the owner and has a customer pay it: an external wallet for the rail `lightning`. */
export async function createSale(backend, owner, request) {
  const { id } = await owner.api.createCharge({ walletId: owner.walletId, ...request });
  await backend.callSimulator('POST', `/charges/${id}/payments`, {});
}

export function issueTaxForm(backend, options) {
  return backend.callSimulator('POST', '/tax/forms', { taxId: TAX_ID, amountDueCents: 41_280, ...options });
}
