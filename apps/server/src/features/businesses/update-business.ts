import type { Business, BusinessUpdate } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import {
  buildTaxIdColumns,
  loadBusiness,
  lockBusiness,
  publishDisplayName,
  readTaxId,
  requireBusinessById,
} from './businesses.ts';
import { deleteVerification } from './request-verification.ts';

/** Applies the fields of `update` that are present. Another legal name or tax ID needs a new verification. */
export async function updateBusiness(
  context: Context,
  session: Session,
  id: string,
  update: BusinessUpdate,
): Promise<Business> {
  const { database, config } = context;
  await requireBusinessById(database, session, id);

  const business = await database.transaction().execute(async (dbTransaction) => {
    const current = await lockBusiness(dbTransaction, id);
    const currentTaxId = readTaxId(config, current);
    const { taxId = currentTaxId, legalName = current.legalName, tradeName, settlementCurrency } = update;
    const isSameTaxpayer = taxId === currentTaxId && legalName === current.legalName;
    if (!isSameTaxpayer) {
      await deleteVerification(dbTransaction, id);
    }

    const row = await dbTransaction
      .updateTable('businesses')
      .set({
        legalName,
        tradeName,
        settlementCurrency,
        ...buildTaxIdColumns(config, taxId),
        verifiedAt: isSameTaxpayer ? current.verifiedAt : null,
      })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await publishDisplayName(dbTransaction, row);
    return row;
  });
  return loadBusiness(context, business);
}
