import type { ContactsService } from '@wallet/mobile/src/device/device-services.ts';
import { DEMO_USERS } from '../../demo/users.ts';
import { createPermissionService } from './permissions.ts';
import { tabStorage } from './tab-storage.ts';

/** While the tab's storage has this key, only the first contacts are shared, as with limited access on iOS. */
const LIMITED_ACCESS_KEY = 'limitedContacts';
const LIMITED_CONTACT_COUNT = 3;

async function hasLimitedAccess(): Promise<boolean> {
  return (await tabStorage.getItem(LIMITED_ACCESS_KEY)) !== null;
}

export const contacts: ContactsService = {
  ...createPermissionService('contacts'),
  hasLimitedAccess,
  requestMoreEntries: () => tabStorage.removeItem(LIMITED_ACCESS_KEY),
  async listEntries() {
    const users = (await hasLimitedAccess()) ? DEMO_USERS.slice(0, LIMITED_CONTACT_COUNT) : DEMO_USERS;
    return users.map(({ fullName, phone }) => ({ name: fullName, phoneNumbers: [phone] }));
  },
};
