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
  Deletion: undefined;
  DeletionRequested: { dueAt: string };
};
