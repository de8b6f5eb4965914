import type { ContactsService } from '@wallet/mobile/src/device/device-services.ts';
import { DEMO_USERS } from '../../demo/users.ts';
import { createPermissionService } from './permissions.ts';

export const contacts: ContactsService = {
  ...createPermissionService('contacts'),
  listEntries: () =>
    Promise.resolve(DEMO_USERS.map(({ fullName, phone }) => ({ name: fullName, phoneNumbers: [phone] }))),
};
