import { createRequestSender, type LnurlInvoice } from '@wallet/api';
import { type Currency, LIGHTNING_ADDRESS_PATH } from '@wallet/domain';
import { callApi } from '../client.ts';
import type { AuditCheck } from '../record.ts';
import type { Operation } from '../simulation.ts';
import type { Wallet } from '../wallets.ts';
import { pickAmount, pickWallet } from './choices.ts';
import { expectSinglePayer, payFromOutside, previewInAppPayers, waitForRace } from './invoice-payers.ts';
import { buildInAppReceipt, buildReceipt, submitTransfer } from './payments.ts';

async function createInvoice(operation: Operation, recipient: Wallet, amountSats: number | null): Promise<string> {
  const { paymentRequest } = await callApi(operation, recipient.owner.token, (api) =>
    api.createInvoice({ walletId: recipient.id, rail: 'lightning', amountSats, note: operation.note }),
  );
  return paymentRequest;
}

/** The operation succeeds if the sats were credited to the balance that the recipient has chosen. */
function buildReceiptCheck(recipient: Wallet, receivedSats: number): AuditCheck {
  return (audit) => {
    const rows = audit.expectReceipts(
      recipient,
      receivedSats > 0 ? [buildReceipt(recipient, 'BTC', receivedSats)] : [],
    );
    return rows.some((row) => row.currency === recipient.receiveAs);
  };
}

export async function receiveLightning(operation: Operation, receiveAs: Currency): Promise<AuditCheck> {
  const { random } = operation;
  const recipient = pickWallet(operation, (wallet) => wallet.receiveAs === receiveAs);
  const amountSats = pickAmount(operation, 'BTC');
  const invoice = await createInvoice(operation, recipient, random.pickItem([amountSats, null]));
  const overpaidMsat = random.pickItem([0, 0, 999, 5500]);
  return buildReceiptCheck(recipient, await payFromOutside(operation, invoice, amountSats * 1000 + overpaidMsat));
}

export async function receiveAtLightningAddress(operation: Operation): Promise<AuditCheck> {
  const recipient = pickWallet(operation);
  const query = {
    amount: pickAmount(operation, 'BTC') * 1000 + operation.random.pickItem([0, 500]),
    comment: operation.note,
  };
  const { pr: invoice } = await callApi(operation, undefined, (_api, baseUrl) =>
    createRequestSender({ baseUrl })<LnurlInvoice>('GET', `${LIGHTNING_ADDRESS_PATH}${recipient.username}/callback`, {
      query,
    }),
  );
  return buildReceiptCheck(recipient, await payFromOutside(operation, invoice, query.amount));
}

/** Pays a wallet's invoice from other wallets, sometimes while the outside wallet pays it too. */
export async function payOwnInvoice(operation: Operation): Promise<AuditCheck> {
  const recipient = pickWallet(operation);
  const amountSats = pickAmount(operation, 'BTC');
  const hasOutsidePayer = operation.random.pickBoolean(30);
  const invoice = await createInvoice(operation, recipient, amountSats);
  const termsList = await previewInAppPayers(operation, recipient, invoice);
  const [transfers, outsideSats] = await Promise.all([
    Promise.all(termsList.map((terms) => submitTransfer(operation, terms))),
    hasOutsidePayer ? waitForRace(operation).then(() => payFromOutside(operation, invoice, amountSats * 1000)) : 0,
  ]);

  return (audit) => {
    const transfer = expectSinglePayer(audit, transfers, outsideSats);
    audit.expectReceipts(recipient, [
      ...(transfer ? [buildInAppReceipt(recipient, transfer)] : []),
      ...(outsideSats > 0 ? [buildReceipt(recipient, 'BTC', outsideSats)] : []),
    ]);
    return transfer !== undefined;
  };
}
