import { MSAT_PER_SAT } from '../bitcoin/millisats.ts';
import { BTC_DECIMAL_COUNT } from '../money.ts';
import {
  type Destination,
  type DestinationOptions,
  isRejectedDestination,
  type OnchainDestination,
  type RejectedDestination,
} from './destination.ts';
import { parseAddress } from './parse-address.ts';
import { parseLightning } from './parse-lightning.ts';
import { getQueryValues, parseQuery, type QueryParameter } from './parse-query.ts';

const INVALID_URI: RejectedDestination = { type: 'invalid', reason: 'invalid_payment_uri' };
const SINGLE_VALUE_KEYS = ['amount', 'label', 'message', 'pop'];
const ADDRESS_KEYS = ['bc', 'tb', 'bcrt', 'sp', 'tsp'];
const LIGHTNING_KEYS = ['lightning', 'lno'];
const BTC_AMOUNT_PATTERN = /^(\d*)(?:\.(\d{0,8})0*)?$/;

/** BIP-321 forbids paying a URI with a `req-` parameter that the wallet does not implement. */
function hasValidParameters(parameters: QueryParameter[]): boolean {
  return (
    parameters.every(({ key }) => !key.startsWith('req-')) &&
    SINGLE_VALUE_KEYS.every((key) => getQueryValues(parameters, key).length <= 1) &&
    getQueryValues(parameters, 'amount').every((amount) => BTC_AMOUNT_PATTERN.test(amount))
  );
}

/** An empty or zero amount leaves the amount to the payer. */
function readPaymentDetails(parameters: QueryParameter[]): Pick<OnchainDestination, 'amountMsat' | 'description'> {
  const [amount = ''] = getQueryValues(parameters, 'amount');
  const [, integerDigits = '', decimalDigits = ''] = BTC_AMOUNT_PATTERN.exec(amount) ?? [];
  const amountSats = BigInt(integerDigits + decimalDigits.padEnd(BTC_DECIMAL_COUNT, '0'));
  const descriptions = [...getQueryValues(parameters, 'message'), ...getQueryValues(parameters, 'label')];
  return {
    amountMsat: amountSats > 0n ? amountSats * MSAT_PER_SAT : null,
    description: descriptions.find((description) => description !== '') ?? null,
  };
}

function parseInstruction({ key, value }: QueryParameter, options: DestinationOptions): Destination | null {
  if (ADDRESS_KEYS.includes(key)) {
    return value.toLowerCase().startsWith(`${key}1`) ? parseAddress(value, options) : INVALID_URI;
  }
  return LIGHTNING_KEYS.includes(key) ? parseLightning(value, options) : null;
}

/** Parses a BIP-21 or BIP-321 URI. Of its valid payment instructions, prefers an invoice, then the first address. */
export function parseBitcoinUri(uri: string, options: DestinationOptions): Destination {
  const parameters = parseQuery(uri);
  if (!hasValidParameters(parameters)) {
    return INVALID_URI;
  }
  const path = /^bitcoin:(?:\/\/)?([^?/]*)/i.exec(uri)?.[1]?.replaceAll(' ', '');
  const instructions = [
    path ? parseAddress(path, options) : null,
    ...parameters.map((parameter) => parseInstruction(parameter, options)),
  ].filter((instruction) => instruction !== null);

  const bareAddress = instructions.find((instruction) => instruction.type === 'onchain');
  const onchain = bareAddress ? { ...bareAddress, ...readPaymentDetails(parameters) } : null;
  const invoice = instructions.find((instruction) => instruction.type === 'lightningInvoice');
  if (invoice) {
    return { ...invoice, address: onchain?.address ?? null, onchainAlternative: onchain };
  }
  const firstValidInstruction = instructions.find((instruction) => !isRejectedDestination(instruction));
  return onchain ?? firstValidInstruction ?? instructions[0] ?? INVALID_URI;
}
