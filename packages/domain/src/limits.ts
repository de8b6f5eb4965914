/** The most that one wallet converts in one local calendar day, both directions together. */
export const DAILY_CONVERSION_LIMIT_CENTS = 1_000_000;
