import {
  type BitcoinNetwork,
  convertMsatToSatsRoundingUp,
  MAX_AMOUNT,
  MAX_NOTE_LENGTH,
  MSAT_PER_SAT,
  parseLnurlUrl,
} from '@wallet/domain';
import { array, number, object, ref, string } from 'yup';
import type { ServiceResponse } from './fetch-service-response.ts';
import { LnurlError } from './lnurl-error.ts';
import { sanitizeText } from './sanitize-text.ts';

interface ServiceIdentity {
  /** The Lightning address, or else the domain of the LNURL. It never comes from the service's response. */
  name: string;
  network: BitcoinNetwork;
}

interface CommonFields extends ServiceIdentity {
  callbackUrl: string;
  description: string;
  minimumSats: number;
  maximumSats: number;
}

/** LUD-06, with the comments of LUD-12. */
export interface PayRequest extends CommonFields {
  type: 'payRequest';
  /** Below `maximumSats` if the service asks for a fraction of a sat. */
  maximumMsat: number;
  /** 0 if the service accepts no comment. */
  maxCommentLength: number;
}

/** LUD-03. `maximumSats` is 0 if there is nothing to withdraw. */
export interface WithdrawRequest extends CommonFields {
  type: 'withdrawRequest';
  k1: string;
}

const msatSchema = number().integer().min(0).required();
const minimumMsatSchema = msatSchema.max(MAX_AMOUNT * Number(MSAT_PER_SAT));

const payResponseSchema = object({
  callback: string().required(),
  minSendable: minimumMsatSchema,
  maxSendable: msatSchema.min(ref('minSendable')).notOneOf([0]),
  metadata: array(array().required()).json().required(),
  commentAllowed: number().integer().min(0).nullable(),
});

const withdrawResponseSchema = object({
  callback: string().required(),
  k1: string().defined(),
  minWithdrawable: minimumMsatSchema.default(0),
  maxWithdrawable: msatSchema.min(ref('minWithdrawable')),
});

function parseCallbackUrl(url: string, { network }: ServiceIdentity): string {
  const destination = parseLnurlUrl(url, { network });
  if (destination.type !== 'lnurl') {
    throw new Error(`callback=${url} is not a secure URL`);
  }
  return destination.url;
}

function getMinimumSats(minimumMsat: number): number {
  return Math.max(1, convertMsatToSatsRoundingUp(BigInt(minimumMsat)));
}

function getMaximumSats(maximumMsat: number): number {
  return Math.min(MAX_AMOUNT, Number(BigInt(maximumMsat) / MSAT_PER_SAT));
}

function parsePayRequest(response: ServiceResponse, identity: ServiceIdentity): PayRequest {
  const { callback, minSendable, maxSendable, metadata, commentAllowed } = payResponseSchema.validateSync(response);
  const minimumSats = getMinimumSats(minSendable);
  return {
    ...identity,
    type: 'payRequest',
    callbackUrl: parseCallbackUrl(callback, identity),
    description: sanitizeText(metadata.find(([mediaType]) => mediaType === 'text/plain')?.[1]),
    minimumSats,
    maximumSats: Math.max(minimumSats, getMaximumSats(maxSendable)),
    maximumMsat: maxSendable,
    maxCommentLength: Math.min(commentAllowed ?? 0, MAX_NOTE_LENGTH),
  };
}

function parseWithdrawRequest(response: ServiceResponse, identity: ServiceIdentity): WithdrawRequest {
  const { callback, k1, minWithdrawable, maxWithdrawable } = withdrawResponseSchema.validateSync(response);
  const maximumSats = getMaximumSats(maxWithdrawable);
  return {
    ...identity,
    type: 'withdrawRequest',
    callbackUrl: parseCallbackUrl(callback, identity),
    description: sanitizeText(response.defaultDescription),
    minimumSats: Math.min(maximumSats, getMinimumSats(minWithdrawable)),
    maximumSats,
    k1,
  };
}

/** Parses a service's first response. Throws `LnurlError` unless it is a valid pay or withdraw request. */
export function parseServiceRequest(
  response: ServiceResponse,
  identity: ServiceIdentity,
): PayRequest | WithdrawRequest {
  const { tag } = response;
  if (tag !== 'payRequest' && tag !== 'withdrawRequest') {
    const code = tag === 'channelRequest' ? 'unsupported_lnurl_action' : 'lnurl_invalid_response';
    throw new LnurlError(code, `tag=${sanitizeText(tag)} is neither payRequest nor withdrawRequest`);
  }
  try {
    return tag === 'payRequest' ? parsePayRequest(response, identity) : parseWithdrawRequest(response, identity);
  } catch (cause) {
    throw new LnurlError('lnurl_invalid_response', `the response with tag=${tag} is malformed`, { cause });
  }
}
