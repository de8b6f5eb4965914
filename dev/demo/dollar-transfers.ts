import assert from 'node:assert';
import type { DollarTransferType } from '@wallet/domain';
import { createCashCode, listAtms } from '@wallet/server/features/atms/index.ts';
import {
  BANK_TRANSFER_PROCESSOR,
  createBankTransfer,
  getHolderDocumentNumber,
  linkBankAccount,
  listBankAccounts,
} from '@wallet/server/features/banks/index.ts';
import { getUser } from '@wallet/server/features/users/index.ts';
import type { NetworkAccount } from '@wallet/server/gateways/bank/bank-gateway.ts';
import { runPaymentAttempt } from '@wallet/server/jobs/pending-payments.ts';
import { redeemCashCode, sendAtmHeartbeats } from '../fakes/atm-machines.ts';
import type { DemoEvent } from './demo-event.ts';

function buildAccountLink(account: Partial<NetworkAccount>): DemoEvent['execute'] {
  return async ({ context, session, payment }) => {
    const holderDocumentNumber = await getHolderDocumentNumber(context, session.personalWalletId);
    const openedAccount = await context.fakes.bank.openAccount({ ...account, holderDocumentNumber });
    return linkBankAccount(context, session, { ...openedAccount, authorization: payment.authorization });
  };
}

function buildBankTransfer(type: DollarTransferType, usdCents: number): DemoEvent['execute'] {
  return async ({ context, session, payment }) => {
    const [account] = await listBankAccounts(context, session, {});
    assert(account, `userId=${session.userId} has no linked bank account`);
    await createBankTransfer(context, session, { ...payment, bankAccountId: account.id, type, usdCents });
    await runPaymentAttempt(context, [BANK_TRANSFER_PROCESSOR], payment.id);
  };
}

function buildCashTransfer(type: DollarTransferType, usdCents: number): DemoEvent['execute'] {
  return async ({ context, session, payment }) => {
    await sendAtmHeartbeats(context);
    const atm = (await listAtms(context)).find(({ name }) => name.startsWith('Plaza Central'));
    assert(atm, 'the sample ATMs are not installed');
    const { code } = await createCashCode(context, session, { ...payment, atmId: atm.id, type, usdCents });
    assert(code, `cashCodeId=${payment.id} is not active`);
    const { phone } = await getUser(context, session);
    return redeemCashCode(context, { atmId: atm.id, phone, code });
  };
}

export const DOLLAR_TRANSFER_EVENTS: DemoEvent[] = [
  { daysAgo: 34, time: '09:10', username: 'ana', execute: buildAccountLink({ accountNumber: '003100724821' }) },
  { daysAgo: 34, time: '12:45', username: 'carlos', execute: buildAccountLink({ bankName: 'Caja Torogoz' }) },
  {
    daysAgo: 26,
    time: '19:30',
    username: 'ana',
    execute: buildAccountLink({ bankName: 'Banco Costa Azul', accountNumber: '2015560937', accountType: 'checking' }),
  },
  { daysAgo: 25, time: '08:15', username: 'ana', execute: buildBankTransfer('deposit', 26_000) },
  { daysAgo: 19, time: '17:05', username: 'carlos', execute: buildCashTransfer('deposit', 8000) },
  { daysAgo: 18, time: '10:22', username: 'carlos', execute: buildBankTransfer('withdraw', 8000) },
  { daysAgo: 10, time: '11:48', username: 'ana', execute: buildBankTransfer('withdraw', 20_000) },
  { daysAgo: 3, time: '16:20', username: 'ana', execute: buildCashTransfer('withdraw', 6000) },
];
