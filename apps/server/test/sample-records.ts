import { randomUUID } from 'node:crypto';
import { fundWallet } from '@wallet/dev/sample-data/funds.ts';
import { createCashier, createOwner, inviteEmployee, makeSale, requestCharge } from './businesses.ts';
import { createTestAtm, linkBankAccount, openBankAccount, requestCashCode } from './dollar-transfers.ts';
import { buildPaymentRequest, buildTransferRequest, signInWithCode } from './requests.ts';
import { testContext } from './test-server.ts';

export async function issueTaxForm({ business }) {
  const { formNumber, period } = await testContext.fakes.tax.issueForm({ taxId: business.taxId, amountDueCents: 500 });
  return { formNumber, period, amountDueCents: 500 };
}

async function createCashRecords(user) {
  const atm = await createTestAtm();
  const { code } = await requestCashCode(user, atm, { usdCents: 2000 });
  const claim = await atm.api.claimCashCode({ id: randomUUID(), phone: user.phone, code });
  return { atm, claim, cashCode: await requestCashCode(user, atm, { usdCents: 2000 }) };
}

async function createFundedOwner() {
  const balances = { usdCents: 1_000_000, btcSats: 10_000_000 };
  const owner = await createOwner(balances);
  await fundWallet(testContext, owner.walletId, balances);
  return owner;
}

/** The payee, customer and employer of every user with records. */
const counterparty = await createFundedOwner();

/** Creates a funded business owner who has one record of each kind that a request can name by id. */
export async function createUserWithRecords() {
  const user = await createFundedOwner();
  const cashier = await createCashier(user);
  await signInWithCode(user.phone);
  return {
    ...user,
    ...(await createCashRecords(user)),
    cashier,
    counterparty,
    bankAccount: await linkBankAccount(user, await openBankAccount(user)),
    charge: await requestCharge(cashier),
    device: (await user.api.listDevices()).items[1],
    invite: await inviteEmployee(await createOwner(), user.phone),
    saleId: await makeSale(cashier, 5000, counterparty),
    taxPayment: await user.api.createTaxPayment(
      buildPaymentRequest({ ...(await issueTaxForm(user)), currency: 'USD' }),
    ),
    transfer: await user.api.createTransfer(buildTransferRequest(counterparty)),
  };
}
