import { type ReactNode, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useDevice } from '../../device/device-services.ts';
import { useTheme } from '../../ui/theme.ts';

/** Hides the app's content in the app switcher while it is mounted. */
export function AppSwitcherCover(): ReactNode {
  const { appSwitcher, lifecycle } = useDevice();
  const { colors } = useTheme();
  const [isActive, setIsActive] = useState(true);
  useEffect(() => lifecycle.subscribe((appState) => setIsActive(appState === 'active')), [lifecycle]);
  useEffect(() => {
    void appSwitcher.hidePreview();
    // Android rejects the call if the activity is already destroyed.
    return () => void appSwitcher.showPreview().catch(() => undefined);
  }, [appSwitcher]);

  // The native blur on iOS is immediate, but covers only the root view and not a sheet or modal above it.
  return (
    Platform.OS === 'ios' &&
    !isActive && (
      <FullWindowOverlay>
        <View testID="app-switcher-cover" style={{ flex: 1, backgroundColor: colors.background }} />
      </FullWindowOverlay>
    )
  );
}
