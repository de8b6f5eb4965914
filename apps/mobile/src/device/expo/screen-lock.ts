import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { DeviceServices } from '../device-services.ts';

export const screenLock: DeviceServices['screenLock'] = {
  isEnabled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateOwner: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
