import { formatPhone, normalizeForSearch, parsePhone } from '@wallet/domain';
import type { AddressBookEntry } from '../../device/device-services.ts';

export interface Contact {
  name: string;
  phone: string;
  searchableName: string;
}

/** Returns one contact for each distinct valid number, sorted by name. */
export function buildContacts(entries: AddressBookEntry[]): Contact[] {
  const contactsByPhone = new Map<string, Contact>();
  for (const { name, phoneNumbers } of entries) {
    for (const phone of phoneNumbers.flatMap((phoneNumber) => parsePhone(phoneNumber) ?? [])) {
      contactsByPhone.set(phone, { name: name || formatPhone(phone), phone, searchableName: normalizeForSearch(name) });
    }
  }
  return [...contactsByPhone.values()].sort((first, second) => (first.searchableName < second.searchableName ? -1 : 1));
}

/** Returns the contacts whose name or number contains `searchText`. */
export function filterContacts(contacts: Contact[], searchText: string): Contact[] {
  const name = normalizeForSearch(searchText);
  const digits = name.replace(/[ ()-]/g, '');
  return contacts.filter((contact) => contact.searchableName.includes(name) || contact.phone.includes(digits));
}
