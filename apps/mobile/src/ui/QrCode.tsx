import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { createThemedStyles, useTheme } from './theme.ts';
import { SIZES } from './tokens.ts';

const QUIET_ZONE_MODULE_COUNT = 4;

/** Returns the white margin as a fraction of the code's side. Text of over 178 characters needs at least 49 modules. */
function getQuietZoneFraction(value: string): number {
  const minModuleCount = value.length > 178 ? 49 : 29;
  return QUIET_ZONE_MODULE_COUNT / minModuleCount;
}

interface QrCodeProps {
  value: string;
  label: string;
  maxSize?: number;
}

export const QrCode = memo(function QrCode({ value, label, maxSize = 320 }: QrCodeProps): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const frameSize = Math.min(maxSize, width - 2 * SIZES.screenPadding, height * 0.42);
  return (
    <View accessible role="img" aria-label={label} style={[useStyles().frame, { width: frameSize, height: frameSize }]}>
      <QRCode
        value={value}
        size={Math.floor(frameSize / (1 + 2 * getQuietZoneFraction(value)))}
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
}));
