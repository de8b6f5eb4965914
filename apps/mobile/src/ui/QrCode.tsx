import { create as createQrCode, type QRCode } from 'qrcode';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, useTheme } from './theme.ts';
import { SIZES } from './tokens.ts';

const QUIET_ZONE_MODULE_COUNT = 4;
/** Longer text, such as an invoice, gets less error correction, so that its modules stay large enough to scan. */
const MAX_SHORT_TEXT_LENGTH = 224;

/** Builds a path, in module units, with one rectangle for each horizontal run of dark modules. */
function buildModulePath({ data, size }: QRCode['modules']): string {
  let path = '';
  for (let rowIndex = 0; rowIndex < size; rowIndex += 1) {
    const rowBits = data.subarray(rowIndex * size, (rowIndex + 1) * size).join('');
    for (const run of rowBits.matchAll(/1+/g)) {
      path += `M${run.index} ${rowIndex}h${run[0].length}v1H${run.index}z`;
    }
  }
  return path;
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
  const { modules } = createQrCode(value, { errorCorrectionLevel: value.length > MAX_SHORT_TEXT_LENGTH ? 'L' : 'M' });
  const origin = -QUIET_ZONE_MODULE_COUNT;
  const extent = modules.size + 2 * QUIET_ZONE_MODULE_COUNT;
  return (
    <View accessible role="img" aria-label={label} style={[useStyles().frame, { width: frameSize, height: frameSize }]}>
      <Svg width="100%" height="100%" viewBox={`${origin} ${origin} ${extent} ${extent}`}>
        <Path d={buildModulePath(modules)} fill={colors.black} />
      </Svg>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignSelf: 'center',
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
}));
