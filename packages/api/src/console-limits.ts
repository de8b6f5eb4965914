// The console's schemas and the error messages share these. The phone bundles the messages, so this file has no zod.

export const MAX_REASON_LENGTH = 500;
export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_ATM_FILE_MEGABYTES = 1;
export const MAX_ATM_FILE_BYTES = MAX_ATM_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ATM_FILE_ROW_COUNT = 2000;
