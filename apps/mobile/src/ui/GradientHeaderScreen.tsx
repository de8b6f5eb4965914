import { useScrollToTop } from '@react-navigation/native';
import type { Theme } from '@wallet/presentation';
import { type ReactNode, useRef, useState } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GradientBackground, RingPattern } from './GradientBackground.tsx';
import { createThemedStyles, useTheme } from './theme.ts';
import { SIZES } from './tokens.ts';

interface GradientHeaderScreenProps {
  gradient: keyof Theme['gradients'];
  header: ReactNode;
  children: ReactNode;
  refreshing: boolean;
  onRefresh: () => void;
}

/** A tab screen that scrolls as one piece below a gradient header. */
export function GradientHeaderScreen({
  gradient,
  header,
  children,
  ...refreshProps
}: GradientHeaderScreenProps): ReactNode {
  const styles = useStyles();
  const { colors, gradients } = useTheme();
  const { top } = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const [backgroundColor] = gradients[gradient];
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <View style={styles.screen}>
      {/* Continues the gradient above the content while the user pulls down. */}
      <View style={[styles.topLayer, { backgroundColor, height: '40%' }]} />
      <ScrollView
        ref={scrollRef}
        refreshControl={<RefreshControl {...refreshProps} tintColor={colors.white} progressViewOffset={top} />}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 4)}
        scrollEventThrottle={32}
        contentContainerStyle={styles.content}
      >
        <GradientBackground gradient={gradient} style={[styles.header, { paddingTop: top }]}>
          <RingPattern style={styles.rings} />
          {header}
        </GradientBackground>
        <View style={styles.body}>{children}</View>
      </ScrollView>
      {/* Keeps the light status bar legible over the scrolled content. */}
      {isScrolled && <View style={[styles.topLayer, { backgroundColor, height: top }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  topLayer: { position: 'absolute', top: 0, left: 0, right: 0 },
  content: { flexGrow: 1, backgroundColor: colors.background },
  header: { padding: SIZES.screenPadding, gap: 12, borderBottomLeftRadius: 28, borderBottomRightRadius: 28 },
  rings: { left: '104%', top: 24 },
  body: { paddingHorizontal: SIZES.screenPadding, paddingVertical: 16, gap: 12 },
}));
