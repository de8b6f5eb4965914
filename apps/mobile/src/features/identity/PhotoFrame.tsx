import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useIsCompact, useTheme } from '../../ui/theme.ts';
import { SIZES } from '../../ui/tokens.ts';

export type PhotoKind = 'idPhoto' | 'selfie' | 'taxCard';

function IdCardDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Rect x={30} y={30} width={290} height={170} rx={16} fill={colors.background} />
      <Rect x={52} y={61} width={84} height={108} rx={12} fill={colors.primaryTint} />
      <G fill="none" stroke={colors.primary} strokeWidth={3} strokeLinecap="round">
        <Circle cx={94} cy={106} r={10} />
        <Path d="M77 133a17 17 0 0 1 34 0" />
      </G>
      <G strokeWidth={10} strokeLinecap="round">
        <Path d="M159 82h91" stroke={colors.primary} />
        <Path d="M159 104h134M159 126h114M159 148h71" stroke={colors.border} />
      </G>
    </>
  );
}

function FaceDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <G fill="none" stroke={colors.primary} strokeWidth={3} strokeLinecap="round">
      <Ellipse cx={175} cy={115} rx={70} ry={86} fill={colors.background} stroke="none" />
      <Ellipse cx={175} cy={115} rx={80} ry={96} strokeWidth={2} strokeDasharray="2 9" />
      <Circle cx={175} cy={98} r={28} />
      <Path d="M165 93v2M185 93v2M165 107q10 9 20 0M133 168a44 44 0 0 1 84 0" />
    </G>
  );
}

/** Shows `photo`, a JPEG in Base64, or else a drawing of the expected photo. */
export function PhotoFrame({ kind, photo }: { kind: PhotoKind; photo: string | null | undefined }): ReactNode {
  const { t } = useTranslation();
  // On a short phone, the drawing leaves room for the tips below it.
  const compactHeight = photo ? 144 : 104;
  const frameStyle = { height: useIsCompact() ? compactHeight : 228, backgroundColor: useTheme().colors.primaryTint };
  return (
    <View style={[styles.frame, frameStyle]}>
      {photo ? (
        <Image
          alt={t(`identity.${kind}.label`)}
          source={{ uri: `data:image/jpeg;base64,${photo}` }}
          resizeMode="contain"
          style={styles.photo}
        />
      ) : (
        <Svg width="100%" height="100%" viewBox="0 0 350 230">
          {kind === 'selfie' ? <FaceDrawing /> : <IdCardDrawing />}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: SIZES.cardRadius, overflow: 'hidden' }, photo: { flex: 1 } });
