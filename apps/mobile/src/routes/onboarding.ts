import type { KycRequest, PersonalDetails, Recovery } from '@wallet/api';

export type OnboardingRoutes = {
  Welcome: undefined;
  Phone: { recoveryType: 'lostPhone' } | undefined;
  SignInCode: { phone: string; recoveryType?: Recovery['type'] };
  Unlock: undefined;
  /** A resubmission starts with the rejected details. */
  IdentityDetails: PersonalDetails | undefined;
  IdPhoto: Omit<KycRequest, 'idPhoto' | 'selfie'>;
  Selfie: Omit<KycRequest, 'selfie'>;
  IdentityStatus: undefined;
  SetPin: undefined;
  LostPhone: undefined;
  Recovery: Pick<Recovery, 'type'>;
  RecoveryNationalId: undefined;
  RecoveryIdPhoto: { nationalId: string };
  RecoverySelfie: { type: 'forgotPin' } | { type: 'lostPhone'; nationalId: string; idPhoto: string };
  RecoveryPin: undefined;
};
