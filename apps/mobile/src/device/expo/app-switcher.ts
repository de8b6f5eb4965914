import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceServices } from '../device-services.ts';

const MAX_BLUR_INTENSITY = 1;

// Android hides the preview through FLAG_SECURE, which also blocks screenshots.
export const appSwitcher: DeviceServices['appSwitcher'] =
  Platform.OS === 'ios'
    ? {
        hidePreview: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
        showPreview: ScreenCapture.disableAppSwitcherProtectionAsync,
      }
    : { hidePreview: ScreenCapture.preventScreenCaptureAsync, showPreview: ScreenCapture.allowScreenCaptureAsync };
