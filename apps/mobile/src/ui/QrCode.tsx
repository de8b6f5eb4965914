import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { createThemedStyles, useTheme } from './theme.ts';
import { SIZES } from './tokens.ts';

const QUIET_ZONE_MODULE_COUNT = 4;

// Long text, such as an invoice, gets less error correction, so that its modules stay large enough to scan.
const MAX_SHORT_TEXT_LENGTH = 224;
const SHORT_TEXT_FORMAT = { errorCorrectionLevel: 'M', minModuleCount: 29 } as const;
const LONG_TEXT_FORMAT = { errorCorrectionLevel: 'L', minModuleCount: 49 } as const;

interface QrCodeProps {
  value: string;
  label: string;
  maxSize?: number;
}

export const QrCode = memo(function QrCode({ value, label, maxSize = 320 }: QrCodeProps): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const frameSize = Math.min(maxSize, width - 2 * SIZES.screenPadding, height * 0.42);
  const format = value.length > MAX_SHORT_TEXT_LENGTH ? LONG_TEXT_FORMAT : SHORT_TEXT_FORMAT;
  const quietZoneFraction = QUIET_ZONE_MODULE_COUNT / format.minModuleCount;
  return (
    <View accessible role="img" aria-label={label} style={[useStyles().frame, { width: frameSize, height: frameSize }]}>
      <QRCode
        value={value}
        size={Math.floor(frameSize / (1 + 2 * quietZoneFraction))}
        ecl={format.errorCorrectionLevel}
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
