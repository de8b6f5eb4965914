import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { createThemedStyles, useTheme } from './theme.ts';
import { SIZES } from './tokens.ts';

/** The white margin as a fraction of the code's side: four modules of a code with 29 or more. */
const QUIET_ZONE_FRACTION = 4 / 29;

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
        size={Math.floor(frameSize / (1 + 2 * QUIET_ZONE_FRACTION))}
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
