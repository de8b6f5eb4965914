import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle } from './Circle.tsx';
import { IconCircle } from './IconCircle.tsx';
import { Column } from './layout.tsx';
import { FadeInView } from './motion.tsx';
import { Text } from './Text.tsx';
import { useIsCompact } from './theme.ts';
import type { Tone } from './tokens.ts';
import { useAnnouncement } from './use-announcement.ts';

interface StatusViewProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description: string;
  /** True if more content follows. The view then stays at the top, and has a smaller icon on a short phone. */
  hasContentBelow?: boolean;
  /** Usually a button for the next step. */
  children?: ReactNode;
}

/** Fills a screen that has no content to show: an empty list, a failure or a missing permission. */
export function StatusView({
  icon,
  tone = 'primary',
  title,
  description,
  hasContentBelow = false,
  children,
}: StatusViewProps): ReactNode {
  const isCompact = useIsCompact();
  const hasSmallIcon = isCompact && hasContentBelow;
  useAnnouncement(title);
  return (
    <FadeInView
      style={[
        styles.container,
        hasContentBelow && styles.aboveContent,
        isCompact && styles.dense,
        { gap: hasSmallIcon ? 8 : 20 },
      ]}
    >
      {hasSmallIcon ? (
        <IconCircle icon={icon} tone={tone} size={56} />
      ) : (
        <Circle size={isCompact ? 96 : 128} color="surface">
          <IconCircle icon={icon} tone={tone} size={isCompact ? 68 : 88} />
        </Circle>
      )}
      <Column gap={8} style={[styles.texts, hasSmallIcon && styles.wideTexts]}>
        <Text variant="subtitle" role="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {description}
        </Text>
      </Column>
      {children}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: 16, paddingBottom: 40 },
  aboveContent: { flexGrow: 0, paddingBottom: 16 },
  dense: { paddingTop: 4, paddingBottom: 4 },
  texts: { alignSelf: 'stretch', paddingHorizontal: 16 },
  wideTexts: { paddingHorizontal: 0 },
});
