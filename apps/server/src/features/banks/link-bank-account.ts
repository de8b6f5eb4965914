import type { BankAccount, BankAccountRequest } from '@wallet/api';
import { maskAccountNumber, normalizeForSearch } from '@wallet/domain';
import type { Session } from '../../auth/sessions.ts';
import { verifyAuthorization } from '../../auth/verify-authorization.ts';
import { selectApprovedWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { decryptData, encryptData } from '../../crypto/encryption.ts';
import { computeHmac } from '../../crypto/secrets.ts';
import type { NetworkAccount } from '../../gateways/bank/bank-gateway.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { findVerifiedTaxId } from '../businesses/index.ts';
import { BANK_ACCOUNT_COLUMNS } from './bank-accounts.ts';
import { listBanks, verifyHolder } from './bank-directory.ts';

const LINK_LIMIT: RateLimit = { name: 'bankAccountLink', maxRequestCount: 10, windowSeconds: 3600 };

/** Returns the national ID of the user who controls `walletId`. */
export async function getHolderDocumentNumber({ database, config }: Context, walletId: string): Promise<string> {
  const { encryptedNationalId } = await database
    .selectFrom('wallets')
    .innerJoin('kycSubmissions', 'kycSubmissions.userId', 'wallets.userId')
    .select('encryptedNationalId')
    .where('wallets.id', '=', walletId)
    .where('kycSubmissions.status', '=', 'approved')
    .executeTakeFirstOrThrow();
  return decryptData(config.encryptionKey, encryptedNationalId).toString();
}

/** An account belongs to a wallet if its holder is the wallet's user, or the wallet's verified business. */
async function isOwnAccount(context: Context, walletId: string, account: NetworkAccount): Promise<boolean> {
  const taxId = await findVerifiedTaxId(context, walletId);
  if (taxId && (await verifyHolder(context, { ...account, holderDocumentNumber: taxId }))) {
    return true;
  }
  return verifyHolder(context, { ...account, holderDocumentNumber: await getHolderDocumentNumber(context, walletId) });
}

/** Returns the network's spelling of `input`, ignoring case and diacritics. */
async function resolveBankName(context: Context, input: string): Promise<string> {
  const normalizedInput = normalizeForSearch(input);
  const bank = (await listBanks(context)).find(({ name }) => normalizeForSearch(name) === normalizedInput);
  if (!bank) {
    throw new ApiError('unknown_bank', 'field=bankName is not a bank of the network', { field: 'bankName' });
  }
  return bank.name;
}

/** Links an account whose holder the bank confirms. Linking the same account again returns the same record. */
export async function linkBankAccount(
  context: Context,
  session: Session,
  request: BankAccountRequest,
): Promise<BankAccount> {
  const { config, database, clock } = context;
  const { accountNumber, accountType } = request;
  const walletId = await selectApprovedWallet(database, session, request);
  await verifyAuthorization(context, session, request.authorization);
  await enforceRateLimit(context, LINK_LIMIT, session.userId);

  const bankName = await resolveBankName(context, request.bankName);
  if (!(await isOwnAccount(context, walletId, { bankName, accountNumber, accountType }))) {
    throw new ApiError('bank_holder_mismatch', `the bank did not confirm the holder for walletId=${walletId}`);
  }

  return database
    .insertInto('bankAccounts')
    .values({
      userId: session.userId,
      walletId,
      bankName,
      accountType,
      maskedAccountNumber: maskAccountNumber(accountNumber),
      accountNumberHash: computeHmac(config.hashKey, `bankAccount:${accountNumber}`),
      encryptedAccountNumber: encryptData(config.encryptionKey, accountNumber),
      createdAt: clock.getNow(),
    })
    .onConflict((conflict) =>
      conflict.columns(['walletId', 'bankName', 'accountType', 'accountNumberHash']).doUpdateSet({ removedAt: null }),
    )
    .returning(BANK_ACCOUNT_COLUMNS)
    .executeTakeFirstOrThrow();
}
