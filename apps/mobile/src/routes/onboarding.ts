import type { KycRequest } from '@wallet/api';

export type OnboardingRoutes = {
  Welcome: undefined;
  Phone: undefined;
  SignInCode: { phone: string };
  Unlock: undefined;
  IdentityDetails: undefined;
  IdPhoto: Omit<KycRequest, 'idPhoto' | 'selfie'>;
  Selfie: Omit<KycRequest, 'selfie'>;
  IdentityStatus: undefined;
  SetPin: undefined;
};
