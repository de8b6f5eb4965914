import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon.tsx';
import { Row } from './layout.tsx';
import { FadeInView } from './motion.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.ts';
import { SIZES, type Tone, TONES } from './tokens.ts';
import { Touchable } from './Touchable.tsx';
import { useAnnouncement } from './use-announcement.ts';

interface BannerProps {
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  onPress?: () => void;
}

export const Banner = memo(function Banner({
  message,
  icon = CircleAlert,
  tone = 'warning',
  onPress,
}: BannerProps): ReactNode {
  const { foreground, background } = TONES[tone];
  useAnnouncement(message);
  const banner = (
    <Row gap={8} style={[styles.banner, { backgroundColor: useTheme().colors[background] }]}>
      <Icon icon={icon} size={18} color={foreground} />
      <Text variant="caption" weight="semibold" color={foreground} style={styles.message}>
        {message}
      </Text>
      {onPress && <Icon icon={ChevronRight} size={18} color={foreground} />}
    </Row>
  );
  return (
    <FadeInView>
      {onPress ? (
        <Touchable label={message} onPress={onPress} hitSlop={4}>
          {banner}
        </Touchable>
      ) : (
        banner
      )}
    </FadeInView>
  );
});

const styles = StyleSheet.create({
  banner: { minHeight: 40, borderRadius: SIZES.fieldRadius, paddingHorizontal: 16, paddingVertical: 8 },
  message: { flex: 1 },
});
