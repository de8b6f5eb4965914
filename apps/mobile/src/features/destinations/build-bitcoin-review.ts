import { type BitcoinDestination, getFixedAmountSats, normalizeNote, validateNote } from '@wallet/domain';
import type { SendReviewParams } from '../../routes/send.ts';

const BTC_DECIMAL_COUNT = 8;

/** States `amountSats` in the destination, so that the recipient gets exactly that amount from either balance. */
function buildOnchainDestination(address: string, amountSats: number | undefined): string {
  if (amountSats === undefined) {
    return address;
  }
  const digits = String(amountSats).padStart(BTC_DECIMAL_COUNT + 1, '0');
  return `bitcoin:${address}?amount=${digits.slice(0, -BTC_DECIMAL_COUNT)}.${digits.slice(-BTC_DECIMAL_COUNT)}`;
}

/**
 * Builds the parameters of Review, with no `fixedSats` if the payer chooses the amount. Each `destination` has one
 * rail, so that a unified code cannot change its rail by expiring between Review and the payment.
 */
export function buildBitcoinReview(destination: BitcoinDestination): SendReviewParams {
  const fixedSats = getFixedAmountSats(destination) ?? undefined;
  if (destination.type === 'onchain') {
    const description = normalizeNote(destination.description ?? '');
    const initialNote = validateNote(description) === null ? description : '';
    return { destination: buildOnchainDestination(destination.address, fixedSats), fixedSats, initialNote };
  }

  const { paymentRequest, onchainAlternative } = destination;
  if (!onchainAlternative) {
    return { destination: paymentRequest, fixedSats };
  }
  const onchainSats = fixedSats === undefined ? undefined : (getFixedAmountSats(onchainAlternative) ?? fixedSats);
  return {
    destination: paymentRequest,
    fixedSats,
    onchainDestination: buildOnchainDestination(onchainAlternative.address, onchainSats),
  };
}
