import { type BitcoinDestination, getFixedAmountSats, normalizeNote, validateNote } from '@wallet/domain';
import type { SendReviewParams } from '../../routes/send.ts';

/**
 * Builds the parameters of Review, with no `amount` if the payer chooses it. Each `destination` is a bare invoice or
 * address, so that a unified code cannot change its rail by expiring between Review and the payment.
 */
export function buildBitcoinReview(destination: BitcoinDestination): SendReviewParams {
  const amount = getFixedAmountSats(destination) ?? undefined;
  if (destination.type === 'onchain') {
    const description = normalizeNote(destination.description ?? '');
    const initialNote = validateNote(description) === null ? description : '';
    return { currency: 'BTC', destination: destination.address, amount, initialNote };
  }

  const { paymentRequest, onchainAlternative } = destination;
  if (!onchainAlternative) {
    return { currency: 'BTC', destination: paymentRequest, amount };
  }
  const uriAmount = getFixedAmountSats(onchainAlternative) ?? undefined;
  return {
    currency: 'BTC',
    destination: paymentRequest,
    amount: amount ?? uriAmount,
    onchainAlternative: { destination: onchainAlternative.address, amount: uriAmount },
  };
}
