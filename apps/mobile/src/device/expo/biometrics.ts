import { AuthenticationType, supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { BiometricsService } from '../device-services.ts';

const TOKEN_KEY = 'biometricToken';

// requireAuthentication needs a keychain service that no unauthenticated value shares.
const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainService: 'biometrics',
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

// SecureStore reports a canceled or failed prompt as a rejection.
export const biometrics: BiometricsService = {
  async getType() {
    if (!SecureStore.canUseBiometricAuthentication()) {
      return null;
    }
    // Android also reports face sensors that are too weak to protect a key.
    const types = await supportedAuthenticationTypesAsync();
    return Platform.OS === 'ios' && types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'fingerprint';
  },
  saveToken: (token, authenticationPrompt) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, { ...STORE_OPTIONS, authenticationPrompt }).then(
      () => true,
      () => false,
    ),
  readToken: (authenticationPrompt) => SecureStore.getItemAsync(TOKEN_KEY, { ...STORE_OPTIONS, authenticationPrompt }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
};
