import type { Language } from '@wallet/domain';
import { ACCOUNT_ERRORS } from './account.ts';
import { ATM_ERRORS } from './atms.ts';
import { AUTH_ERRORS } from './auth.ts';
import { BANK_ERRORS } from './banks.ts';
import { BITCOIN_ERRORS } from './bitcoin.ts';
import { BUSINESS_ERRORS } from './businesses.ts';
import { COMMON_ERRORS } from './common.ts';
import { CONSOLE_ERRORS } from './console.ts';
import { CONVERSION_ERRORS } from './conversions.ts';
import { DESTINATION_ERRORS } from './destinations.ts';
import type { ErrorDefinition, ErrorDetails } from './error-definition.ts';
import { KYC_ERRORS } from './kyc.ts';
import { LNURL_ERRORS } from './lnurl.ts';
import { OPERATOR_ERRORS } from './operators.ts';
import { PAUSE_ERRORS } from './pauses.ts';
import { PAYMENT_ERRORS } from './payments.ts';
import { TAX_ERRORS } from './taxes.ts';
import { TRANSFER_ERRORS } from './transfers.ts';
import { TREASURY_ERRORS } from './treasury.ts';
import { USER_ERRORS } from './users.ts';

const ERROR_CATALOG = {
  ...ACCOUNT_ERRORS,
  ...ATM_ERRORS,
  ...AUTH_ERRORS,
  ...BANK_ERRORS,
  ...BITCOIN_ERRORS,
  ...BUSINESS_ERRORS,
  ...COMMON_ERRORS,
  ...CONSOLE_ERRORS,
  ...CONVERSION_ERRORS,
  ...DESTINATION_ERRORS,
  ...KYC_ERRORS,
  ...LNURL_ERRORS,
  ...OPERATOR_ERRORS,
  ...PAUSE_ERRORS,
  ...PAYMENT_ERRORS,
  ...TAX_ERRORS,
  ...TRANSFER_ERRORS,
  ...TREASURY_ERRORS,
  ...USER_ERRORS,
};

export type ErrorCode = keyof typeof ERROR_CATALOG;
export const ERROR_CODES = Object.keys(ERROR_CATALOG) as ErrorCode[];

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  details?: ErrorDetails;
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(ERROR_CATALOG, value);
}

export function getErrorStatus(code: ErrorCode): number {
  return ERROR_CATALOG[code].status;
}

/** Returns the user's message for `code`. The server's responses and the phone's own validation both use it. */
export function getErrorMessage(code: ErrorCode, language: Language, details: ErrorDetails = {}): string {
  const definition: ErrorDefinition = ERROR_CATALOG[code];
  const template = definition[language];
  return typeof template === 'string' ? template : template(details);
}
