import type { BiometricsService } from '@wallet/mobile/src/device/device-services.ts';
import { tabStorage } from './tab-storage.ts';

const TOKEN_KEY = 'biometricToken';

/** A confirmation dialog stands in for the Face ID check. */
export const biometrics: BiometricsService = {
  getType: () => Promise.resolve('faceId'),
  saveToken: (token) => tabStorage.setItem(TOKEN_KEY, token).then(() => true),
  readToken: (prompt) =>
    window.confirm(`Face ID\n\n${prompt}`)
      ? tabStorage.getItem(TOKEN_KEY)
      : Promise.reject(new Error('The biometric prompt was canceled')),
  deleteToken: () => tabStorage.removeItem(TOKEN_KEY),
};
