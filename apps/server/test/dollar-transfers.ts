import { randomUUID } from 'node:crypto';
import { installAtm } from '@wallet/dev/fakes/atm-machines.ts';
import { startOutage } from './outages.ts';
import { buildPaymentRequest } from './requests.ts';
import { createTestClient, createTestUser, testContext } from './test-server.ts';

export function openBankAccount(user, options) {
  return testContext.fakes.bank.openAccount({ holderDocumentNumber: user.nationalId, ...options });
}

export function linkBankAccount(user, { bankName, accountNumber, accountType }, overrides) {
  const authorization = { pin: user.pin };
  return user.api.linkBankAccount({ bankName, accountNumber, accountType, authorization, ...overrides });
}

/** Creates a user with a linked account. `account` is the fake bank's live record, which starts with $500. */
export async function createBankCustomer({ usdCents = 30_000, ...accountOptions } = {}) {
  const user = await createTestUser({ usdCents });
  const account = await openBankAccount(user, { balanceCents: 50_000, ...accountOptions });
  const { id: bankAccountId } = await linkBankAccount(user, account);
  return {
    ...user,
    account,
    bankAccountId,
    requestTransfer: (type, transferCents, overrides) =>
      user.api.createBankTransfer(buildPaymentRequest({ bankAccountId, type, usdCents: transferCents, ...overrides })),
  };
}

export function startBankOutage() {
  return startOutage(testContext.fakes.bank);
}

export async function createTestAtm(options) {
  const { id, credential } = await installAtm(testContext, options);
  return { id, credential, api: createTestClient(credential) };
}

export function requestCashCode(user, atm, overrides) {
  return user.api.createCashCode(
    buildPaymentRequest({ atmId: atm.id, type: 'withdraw', usdCents: 10_000, ...overrides }),
  );
}

/** Creates a user with $300, a machine and a code, by default for a $100 withdrawal. */
export async function prepareCashCode(overrides) {
  const user = await createTestUser({ usdCents: 30_000 });
  const atm = await createTestAtm();
  const cashCode = await requestCashCode(user, atm, overrides);

  function claimCode(claimOverrides, machine = atm) {
    return machine.api.claimCashCode({ id: randomUUID(), phone: user.phone, code: cashCode.code, ...claimOverrides });
  }
  async function redeemCode(usdCents) {
    return atm.api.reportClaim((await claimCode()).id, { usdCents });
  }
  return { user, atm, cashCode, claimCode, redeemCode };
}

export async function getUsdCents(user) {
  return (await user.api.getWallet()).usdCents;
}
