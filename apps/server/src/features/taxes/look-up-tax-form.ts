import type { TaxForm, TaxLookupRequest } from '@wallet/api';
import { assertNotPaused } from '../../auth/pauses.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { type BusinessRow, readTaxId } from '../businesses/index.ts';

/** An unverified business can claim any tax ID, so it must not be able to search for that taxpayer's forms. */
const LOOKUP_LIMIT: RateLimit = { name: 'taxLookup', maxRequestCount: 100, windowSeconds: 3600 };

/** Returns the business's unpaid form, with the amount that the authority states now. Throws for any other state. */
export async function lookUpTaxForm(
  context: Context,
  business: BusinessRow,
  { formNumber, period }: TaxLookupRequest,
): Promise<TaxForm> {
  const { database, config, gateways, logger } = context;
  await assertNotPaused(database, 'tax');
  await enforceRateLimit(context, LOOKUP_LIMIT, business.id);

  const payment = await database
    .selectFrom('taxPayments')
    .select(['id', 'status'])
    .where((builder) => builder.and({ taxIdHash: business.taxIdHash, formNumber, period }))
    .where('status', '<>', 'failed')
    .executeTakeFirst();
  if (payment) {
    const code = payment.status === 'pending' ? 'tax_payment_pending' : 'tax_form_already_paid';
    throw new ApiError(code, `the form has taxPaymentId=${payment.id} with status=${payment.status}`);
  }

  const query = { taxId: readTaxId(config, business), formNumber, period };
  const form = await gateways.tax.lookUpForm(query).catch((error: unknown) => {
    logger.error({ err: error }, 'a request to the tax authority failed');
    throw new ApiError('tax_authority_unavailable', 'the tax authority gave no valid response');
  });
  if (form.status !== 'unpaid') {
    const code = form.status === 'paid' ? 'tax_form_already_paid' : 'tax_form_not_found';
    throw new ApiError(code, `the tax authority reported status=${form.status} for businessId=${business.id}`);
  }
  return { formNumber, period, taxpayerName: business.legalName, amountDueCents: form.amountDueCents };
}
