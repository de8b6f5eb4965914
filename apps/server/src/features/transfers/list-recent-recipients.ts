import type { Page, Recipient, WalletSelector } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import { selectWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { queryHistory } from '../transactions/index.ts';
import { findParty, toRecipient } from '../wallets/index.ts';

const SCANNED_PAYMENT_COUNT = 100;
const MAX_RECIPIENT_COUNT = 10;

/** Returns the distinct in-app recipients of the wallet's latest payments, most recent first. */
export async function listRecentRecipients(
  { database }: Context,
  session: Session,
  selector: WalletSelector,
): Promise<Page<Recipient>> {
  const walletId = await selectWallet(database, session, selector);
  const payments = await queryHistory(database, walletId, { type: ['send'] }, SCANNED_PAYMENT_COUNT);
  const walletIds = [...new Set(payments.flatMap((row) => row.counterpartyWalletId ?? []))].slice(
    0,
    MAX_RECIPIENT_COUNT,
  );
  const parties = await Promise.all(walletIds.map((id) => findParty(database, { walletId: id })));
  const items = parties.flatMap((party) => (party ? toRecipient(party, { isFirstPayment: false }) : []));
  return { items, nextCursor: null };
}
