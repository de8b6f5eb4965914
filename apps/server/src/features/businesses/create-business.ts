import { randomUUID } from 'node:crypto';
import type { Business, BusinessRequest } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import { selectApprovedWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { createWallet } from '../wallets/index.ts';
import { buildTaxIdColumns, loadBusiness, publishDisplayName } from './businesses.ts';

/** Creates the user's only business, with an empty wallet. It can charge and pay taxes at once. */
export async function createBusiness(context: Context, session: Session, request: BusinessRequest): Promise<Business> {
  const { database, config, clock } = context;
  const { userId } = session;
  await selectApprovedWallet(database, session, {});

  const business = await database.transaction().execute(async (dbTransaction) => {
    const id = randomUUID();
    const row = await dbTransaction
      .insertInto('businesses')
      .values({
        id,
        ownerUserId: userId,
        walletId: await createWallet(dbTransaction, { ownerType: 'business', ownerId: id, userId }),
        legalName: request.legalName,
        tradeName: request.tradeName,
        ...buildTaxIdColumns(config, request.taxId),
        settlementCurrency: request.settlementCurrency ?? 'USD',
        createdAt: clock.getNow(),
      })
      .onConflict((conflict) => conflict.column('ownerUserId').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('business_already_exists', `userId=${userId} has a business`));
    await publishDisplayName(dbTransaction, row);
    return row;
  });
  return loadBusiness(context, business);
}
