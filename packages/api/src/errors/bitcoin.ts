export const BITCOIN_ERRORS = {};
