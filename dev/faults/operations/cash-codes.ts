import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@wallet/api';
import { CASH_DENOMINATION_CENTS, type DollarTransferType, type TransactionStatus } from '@wallet/domain';
import { sendRequestOnce, sendRequestWithFaults, sendRequestWithRetries } from '../client.ts';
import { type AuditCheck, incrementCount, type Payment } from '../record.ts';
import type { Operation } from '../simulation.ts';
import type { Wallet } from '../wallets.ts';
import { pickWallet, runCompetingRequests } from './choices.ts';
import { submitPayment } from './payments.ts';

interface CashCode {
  wallet: Wallet;
  atmCredential: string;
  type: DollarTransferType;
  payment: Payment;
  /** Null if no response has stated the digits. */
  code: string | null;
  /** The machine's journal: what it has counted, or, if negative, dispensed. */
  changeCents: number;
}

async function createCashCode(operation: Operation, type: DollarTransferType, billCount: number): Promise<CashCode> {
  const wallet = pickWallet(operation);
  const atm = operation.random.pickItem(operation.atms);
  const usdCents = billCount * CASH_DENOMINATION_CENTS;
  let code: string | null = null;
  const payment = await submitPayment(operation, wallet, async (api, fields) => {
    const cashCode = await api.createCashCode({ ...fields, atmId: atm.id, type, usdCents });
    code ??= cashCode.code;
    return cashCode.transaction;
  });
  return { wallet, atmCredential: atm.credential, type, payment, code, changeCents: 0 };
}

/** Sends a report now or after an outage of the machine, and repeats it until the server has evaluated it. */
function scheduleReport(operation: Operation, token: string, claimId: string, usdCents: number): void {
  const { random, record, scheduler } = operation;
  const request = { token, send: (api: ApiClient) => api.reportClaim(claimId, { usdCents }) };
  const isLate = random.pickBoolean(25);
  if (isLate) {
    incrementCount(record.faultCounts, 'lateAtmReport');
  }
  scheduler.scheduleTask(isLate ? random.pickInteger(50, 2000) : 0, async () => {
    if ((await sendRequestWithFaults(operation, request)).type !== 'accepted') {
      await sendRequestWithRetries(operation, request);
    }
    if (random.pickBoolean(20)) {
      incrementCount(record.faultCounts, 'repeatedAtmReport');
      await sendRequestOnce(operation, request);
    }
  });
}

/** Acts as the machine: it moves bills only after an accepted claim, and reports 0 after any other result. */
async function redeemCashCode(operation: Operation, cashCode: CashCode, billCount: number): Promise<void> {
  const { wallet, atmCredential: token, type, code } = cashCode;
  if (code === null) {
    return;
  }
  const claim = { id: randomUUID(), phone: wallet.owner.phone, code };
  const result = await sendRequestWithFaults(operation, { token, send: (api) => api.claimCashCode(claim) });
  const movedCents = result.type === 'accepted' ? billCount * CASH_DENOMINATION_CENTS : 0;
  const changeCents = type === 'deposit' ? movedCents : -movedCents;
  cashCode.changeCents += changeCents;
  operation.record.atmCashCents += changeCents;
  scheduleReport(operation, token, claim.id, movedCents);
}

function buildCashCheck(cashCode: CashCode, intendedStatus: TransactionStatus): AuditCheck {
  return (audit) => {
    const { wallet, payment, changeCents } = cashCode;
    audit.expectCompletion([payment], changeCents !== 0);
    audit.changeBalance(wallet, 'USD', changeCents);
    return audit.findRow(payment)?.status === intendedStatus;
  };
}

/** Some codes are entered twice at the same time. */
export async function withdrawCash(operation: Operation): Promise<AuditCheck> {
  const cashCode = await createCashCode(operation, 'withdraw', 1);
  await runCompetingRequests(operation, () => redeemCashCode(operation, cashCode, 1));
  return buildCashCheck(cashCode, 'completed');
}

export async function withdrawCashPartially(operation: Operation): Promise<AuditCheck> {
  const cashCode = await createCashCode(operation, 'withdraw', 2);
  await redeemCashCode(operation, cashCode, operation.random.pickItem([0, 1, 1, 1]));
  return buildCashCheck(cashCode, 'completed');
}

/** The machine can count more or fewer bills than the code states. */
export async function depositCash(operation: Operation): Promise<AuditCheck> {
  const cashCode = await createCashCode(operation, 'deposit', 2);
  await redeemCashCode(operation, cashCode, operation.random.pickItem([0, 1, 1, 2, 2, 3]));
  return buildCashCheck(cashCode, 'completed');
}

/** Cancels a code, sometimes while a machine claims it. */
export async function cancelCashCode(operation: Operation): Promise<AuditCheck> {
  const cashCode = await createCashCode(operation, 'withdraw', 1);
  const { wallet, payment } = cashCode;
  await Promise.all([
    operation.random.pickBoolean(50) ? redeemCashCode(operation, cashCode, 1) : null,
    sendRequestWithFaults(operation, { token: wallet.owner.token, send: (api) => api.cancelCashCode(payment.id) }),
  ]);
  return buildCashCheck(cashCode, 'canceled');
}

/** Leaves a code unused, or enters it when it has probably expired. */
export async function abandonCashCode(operation: Operation): Promise<AuditCheck> {
  const { random, scheduler } = operation;
  const cashCode = await createCashCode(operation, random.pickItem(['withdraw', 'deposit']), 1);
  if (random.pickBoolean(30)) {
    scheduler.scheduleTask(random.pickInteger(200, 2000), () => redeemCashCode(operation, cashCode, 1));
  }
  return buildCashCheck(cashCode, 'expired');
}
