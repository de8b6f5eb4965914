import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import type { ContactsService } from '../device-services.ts';
import { createPermissionService } from './permissions.ts';

export const contacts: ContactsService = {
  ...createPermissionService(getPermissionsAsync, requestPermissionsAsync),
  hasLimitedAccess: async () => (await getPermissionsAsync()).accessPrivileges === 'limited',
  requestMoreEntries: () => Contact.presentAccessPicker(),
  async listEntries() {
    const details = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
    return details.map(({ fullName, phones }) => ({
      name: fullName ?? '',
      phoneNumbers: phones.flatMap((phone) => phone.number ?? []),
    }));
  },
};
