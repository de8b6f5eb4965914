import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { COUNTRY } from './country.ts';
import { normalizeInput } from './text.ts';

/** Returns the number in E.164, or null if it is invalid. A number without a country code is in the home country. */
export function parsePhone(input: string): string | null {
  const compactInput = normalizeInput(input).replace(/^tel:|[ ()]/gi, '');
  const phone = parsePhoneNumberFromString(compactInput, { defaultCountry: COUNTRY.phoneRegion, extract: false });
  return phone?.isValid() ? phone.number : null;
}

/** Formats an E.164 `phone` for display: `7012 3456` in the home country, otherwise with its country code. */
export function formatPhone(phone: string): string {
  const parsedPhone = parsePhoneNumberFromString(phone);
  return parsedPhone?.format(parsedPhone.country === COUNTRY.phoneRegion ? 'NATIONAL' : 'INTERNATIONAL') ?? phone;
}
