import { fundWallet } from '@wallet/dev/sample-data/funds.ts';
import { generatePhone } from '@wallet/dev/sample-data/identity.ts';
import { reconcileInvoice } from '../src/features/lightning/index.ts';
import { buildPaymentRequest, signInWithCode } from './requests.ts';
import { createTestUser, testContext } from './test-server.ts';

export const BUSINESS_REQUEST = { legalName: 'Rosa Flores', tradeName: 'La Ceiba', taxId: '0614-010100-001-9' };

/** Creates a user with a business whose wallet has `usdCents` and `btcSats`. Its tax ID is the user's national ID. */
export async function createOwner({ usdCents, btcSats, ...overrides } = {}) {
  const user = await createTestUser();
  const business = await user.api.createBusiness({ ...BUSINESS_REQUEST, taxId: user.nationalId, ...overrides });
  await fundWallet(testContext, business.walletId, { usdCents, btcSats });
  return { ...user, business, getBusinessWallet: () => user.api.getWallet({ walletId: business.walletId }) };
}

export async function inviteEmployee(owner, employeePhone = generatePhone(), employeeName = 'Sofía') {
  const { id } = await owner.api.createTerminal({ name: 'Front counter' });
  return owner.api.updateTerminal(id, { employeePhone, employeeName });
}

export async function createCashier(owner, phone, name) {
  const terminal = await inviteEmployee(owner, phone, name);
  return { ...(await signInWithCode(terminal.employeePhone)), terminalId: terminal.id };
}

export function requestCharge(seller, rail = 'internal', usdCents = 725) {
  return seller.api.createCharge({ rail, usdCents });
}

export function payInApp(customer, charge, overrides) {
  return customer.api.createTransfer(
    buildPaymentRequest({ destination: charge.paymentRequest, currency: 'USD', ...overrides }),
  );
}

export async function payFromOutside(charge, overrides) {
  await reconcileInvoice(testContext, await testContext.fakes.lnd.payInvoice({ invoice: charge.bolt11, ...overrides }));
}

/** Makes a sale and returns its id. Without a `customer`, the outside wallet pays by Lightning. */
export async function makeSale(seller, usdCents, customer) {
  const charge = await requestCharge(seller, customer ? 'internal' : 'lightning', usdCents);
  await (customer ? payInApp(customer, charge) : payFromOutside(charge));
  return charge.id;
}
