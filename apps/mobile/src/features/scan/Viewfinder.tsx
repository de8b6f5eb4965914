import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { QrScannerProps } from '../../device/camera-service.ts';
import { useDevice } from '../../device/device-services.ts';
import { useAppLock } from '../../session/app-lock.tsx';
import { Button } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, useIsCompact, useTheme } from '../../ui/theme.ts';
import { SIZES } from '../../ui/tokens.ts';

/** The scanner reports a visible code on every frame. The same code counts again only after it was absent this long. */
const RESCAN_DELAY_MS = 2000;
const CORNERS_PATH =
  'M2 26V14A12 12 0 0 1 14 2h12M74 2h12a12 12 0 0 1 12 12v12M98 74v12a12 12 0 0 1-12 12H74M26 98H14A12 12 0 0 1 2 86V74';

/** The camera view. It runs only while its screen is visible, and calls `onScan` once per code. */
export function Viewfinder({ onScan, isPaused }: Pick<QrScannerProps, 'onScan'> & { isPaused: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { camera, clock, haptics } = useDevice();
  const isFocused = useIsFocused();
  const isLocked = useAppLock().lockStatus === 'locked';
  const isCompact = useIsCompact();
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [lastSeenMsByText] = useState(() => new Map<string, number>());

  function handleScan(text: string): void {
    const timeMs = clock.getNow().getTime();
    const isRepeat = timeMs - (lastSeenMsByText.get(text) ?? 0) < RESCAN_DELAY_MS;
    lastSeenMsByText.set(text, timeMs);
    if (!isRepeat && !isPaused) {
      haptics.playFeedback('key');
      onScan(text);
    }
  }

  if (hasFailed) {
    return (
      <StatusView
        icon={CameraOff}
        tone="warning"
        title={t('scan.unavailableTitle')}
        description={t('scan.unavailableDescription')}
      >
        <Button label={t('common.retry')} onPress={() => setHasFailed(false)} />
      </StatusView>
    );
  }
  return (
    <View style={styles.viewfinder}>
      {isFocused && !isLocked && (
        <camera.QrScanner isTorchOn={isTorchOn} onScan={handleScan} onError={() => setHasFailed(true)} />
      )}
      <Text variant="label" color="white" align="center" style={styles.instruction}>
        {t('scan.instruction')}
      </Text>
      <View style={[styles.corners, { width: isCompact ? '56%' : '72%' }]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path d={CORNERS_PATH} fill="none" stroke={colors.white} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
      <IconButton
        icon={Flashlight}
        tone={isTorchOn ? 'solid' : 'onGradient'}
        size={56}
        label={t(isTorchOn ? 'scan.turnTorchOff' : 'scan.turnTorchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: {
    flexGrow: 1,
    padding: 16,
    gap: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    overflow: 'hidden',
    backgroundColor: colors.black,
  },
  corners: { aspectRatio: 1, pointerEvents: 'none' },
  instruction: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: SIZES.cardRadius,
    overflow: 'hidden',
    backgroundColor: `${colors.black}B3`,
  },
}));
