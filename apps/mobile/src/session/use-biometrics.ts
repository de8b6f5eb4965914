import { useQuery } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { useApi } from '../api/use-api.ts';
import { type BiometricType, useDevice } from '../device/device-services.ts';
import { updateSession, useSession, useSessionStore } from './session-store.ts';

export const BIOMETRIC_ICONS: Record<BiometricType, LucideIcon> = { faceId: ScanFace, fingerprint: FingerprintPattern };

interface Biometrics {
  /** Null if the device offers none. */
  availableType: BiometricType | null;
  isEnabled: boolean;
  /** Exchanges `pin` for a token that the device's biometrics protect. Returns false if the device declines to store it. */
  enableBiometrics: (pin: string) => Promise<boolean>;
  disableBiometrics: () => Promise<void>;
}

export function useBiometrics(): Biometrics {
  const { t } = useTranslation();
  const api = useApi();
  const { biometrics } = useDevice();
  const sessionStore = useSessionStore();
  const { data: availableType = null } = useQuery({
    queryKey: ['biometricType'],
    queryFn: biometrics.getType,
    networkMode: 'always',
  });

  async function disableBiometrics(): Promise<void> {
    await updateSession(sessionStore, { biometricType: undefined });
    // Offline the revocation fails, but the phone still erases the only copy of the token.
    await Promise.allSettled([biometrics.deleteToken(), api.disableBiometrics()]);
  }

  async function enableBiometrics(pin: string): Promise<boolean> {
    const { biometricToken } = await api.enableBiometrics({ pin });
    if (availableType && (await biometrics.saveToken(biometricToken, t('pin.biometrics.savePrompt')))) {
      await updateSession(sessionStore, { biometricType: availableType });
      return true;
    }
    await disableBiometrics();
    return false;
  }

  return { availableType, isEnabled: useSession()?.biometricType !== undefined, enableBiometrics, disableBiometrics };
}

/** Returns the icon for a button that will start a biometric check, or undefined if it will ask for the PIN. */
export function useBiometricIcon(): LucideIcon | undefined {
  const biometricType = useSession()?.biometricType;
  return biometricType && BIOMETRIC_ICONS[biometricType];
}
