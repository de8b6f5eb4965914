/** Twice the expected duration of a route's timelock limit. After it, no HTLC of the payment can settle. */
export const MAX_HTLC_LIFETIME_DAYS = 14;
