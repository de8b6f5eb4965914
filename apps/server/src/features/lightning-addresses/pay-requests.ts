import type { LnurlCallbackQuery, LnurlInvoice, LnurlPayRequest } from '@wallet/api';
import {
  convertMsatToSatsRoundingUp,
  LIGHTNING_ADDRESS_PATH,
  MAX_NOTE_LENGTH,
  MSAT_PER_SAT,
  parseAddressName,
} from '@wallet/domain';
import { assertNotPaused } from '../../auth/pauses.ts';
import type { Context } from '../../context.ts';
import { computeHash } from '../../crypto/secrets.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { insertInvoice, INVOICE_LIFETIME_SECONDS, MAX_LIGHTNING_INVOICE_SATS } from '../invoices/index.ts';
import { buildLightningAddress, findParty } from '../wallets/index.ts';

const MIN_SENDABLE_MSAT = MSAT_PER_SAT;
const MAX_SENDABLE_MSAT = BigInt(MAX_LIGHTNING_INVOICE_SATS) * MSAT_PER_SAT;

/** Bounds the open invoices of one address. The invoices that its owner creates are counted separately. */
const RECIPIENT_LIMIT: RateLimit = { name: 'addressInvoice', maxRequestCount: 600, windowSeconds: 900 };
/** Keeps one caller from exhausting a recipient's `RECIPIENT_LIMIT`. */
const CALLER_LIMIT: RateLimit = { name: 'addressInvoiceByIp', maxRequestCount: 60, windowSeconds: 900 };

interface AddressRequest {
  /** The part of the address before the `@`. */
  name: string;
  ipSubject: string;
}

/** Returns the id of the address's wallet. An unknown name and an unapproved user get the same error. */
async function lookUpAddress(context: Context, { name, ipSubject }: AddressRequest): Promise<string> {
  const limit = { name: 'lnurlByIp', maxRequestCount: context.config.hourlyLnurlLimitPerIp, windowSeconds: 3600 };
  await enforceRateLimit(context, limit, ipSubject);
  await assertNotPaused(context.database, 'lightning');

  const username = parseAddressName(name);
  const recipient = username && (await findParty(context.database, { username }));
  if (!recipient) {
    throw new ApiError('recipient_not_found', 'no approved wallet matches parameter=name');
  }
  return recipient.walletId;
}

/** Uses only the requested name, so it reveals nothing and stays the same between the two requests of a payment. */
function buildMetadata({ config }: Context, name: string): string {
  const { lightningAddress } = buildLightningAddress(config, name.toLowerCase());
  return JSON.stringify([
    ['text/plain', lightningAddress],
    ['text/identifier', lightningAddress],
  ]);
}

/** The first step of LUD-06, with the additions of LUD-12 and LUD-16. */
export async function getPayRequest(context: Context, request: AddressRequest): Promise<LnurlPayRequest> {
  await lookUpAddress(context, request);
  return {
    tag: 'payRequest',
    callback: `${context.config.lightningAddressUrl.origin}${LIGHTNING_ADDRESS_PATH}${request.name}/callback`,
    minSendable: Number(MIN_SENDABLE_MSAT),
    maxSendable: Number(MAX_SENDABLE_MSAT),
    metadata: buildMetadata(context, request.name),
    commentAllowed: MAX_NOTE_LENGTH,
  };
}

/** The second step of LUD-06. The comment becomes the note of the receipt and is not part of the invoice. */
export async function createAddressInvoice(
  context: Context,
  request: AddressRequest,
  { amount, comment = '' }: LnurlCallbackQuery,
): Promise<LnurlInvoice> {
  const walletId = await lookUpAddress(context, request);
  const amountMsat = BigInt(amount);
  if (amountMsat < MIN_SENDABLE_MSAT || amountMsat > MAX_SENDABLE_MSAT) {
    throw new ApiError('lnurl_amount_out_of_range', `amountMsat=${amountMsat} is outside the sendable range`, {
      minimumSats: convertMsatToSatsRoundingUp(MIN_SENDABLE_MSAT),
      maximumSats: MAX_LIGHTNING_INVOICE_SATS,
    });
  }
  await enforceRateLimit(context, CALLER_LIMIT, `${walletId}:${request.ipSubject}`);
  await enforceRateLimit(context, RECIPIENT_LIMIT, walletId);

  const { lnd } = context.gateways;
  await lnd.requireSyncedNode();
  const createdAt = context.clock.getNow();
  const nodeInvoice = await lnd.addInvoice({
    amountMsat,
    descriptionHash: computeHash(buildMetadata(context, request.name)),
    expirySeconds: INVOICE_LIFETIME_SECONDS,
  });
  await insertInvoice(context.database, {
    ...nodeInvoice,
    walletId,
    rail: 'lightning',
    nodeStatus: 'open',
    amountSats: convertMsatToSatsRoundingUp(amountMsat),
    note: comment,
    createdAt,
  });
  return { pr: nodeInvoice.paymentRequest, routes: [] };
}
