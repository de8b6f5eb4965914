import { LinearGradient } from 'expo-linear-gradient';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon.tsx';
import { FadeInView } from './motion.tsx';
import { createThemedStyles, useTheme } from './theme.ts';
import { SIZES } from './tokens.ts';

/** A line with a chevron along the top edge of its parent, which shows that the content above continues behind it. */
export function ScrollHint(): ReactNode {
  const styles = useStyles();
  const { background } = useTheme().colors;
  return (
    <FadeInView testID="scroll-hint" style={styles.line}>
      <LinearGradient colors={[`${background}00`, background]} style={styles.fade} />
      <View style={styles.tab}>
        <Icon icon={ChevronDown} size={14} strokeWidth={2.5} />
      </View>
    </FadeInView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    alignItems: 'center',
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 1, height: 16 },
  tab: {
    position: 'absolute',
    top: -11,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: SIZES.pillRadius,
    backgroundColor: colors.raisedSurface,
  },
}));
