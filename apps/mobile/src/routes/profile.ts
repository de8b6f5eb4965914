import type { WalletSelector } from '@wallet/api';

export type ProfileRoutes = {
  PersonalDetails: undefined;
  ChangeUsername: { username: string };
  ChangePhone: undefined;
  ChangePhoneCode: { phone: string };
  ChangePin: undefined;
  Devices: undefined;
  Limits: undefined;
  Notifications: undefined;
  Language: undefined;
  Theme: undefined;
  Privacy: undefined;
  Help: { transactionId?: string };
  FrozenWallet: WalletSelector;
  ServiceStatus: undefined;
  Deletion: undefined;
  DeletionRequested: { dueAt: string };
};
