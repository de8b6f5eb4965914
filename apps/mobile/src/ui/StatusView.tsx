import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle } from './Circle.tsx';
import { IconCircle } from './IconCircle.tsx';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';
import { useIsCompact } from './theme.ts';
import type { Tone } from './tokens.ts';
import { useAnnouncement } from './use-announcement.ts';

interface StatusViewProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description: string;
  /** True if more content follows, for which a short phone needs the icon's space. */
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
  const hasSmallIcon = useIsCompact() && hasContentBelow;
  useAnnouncement(title);
  return (
    <Column
      fillsHeight
      align="center"
      justify="center"
      gap={hasSmallIcon ? 8 : 20}
      style={hasContentBelow ? styles.aboveContent : styles.container}
    >
      {hasSmallIcon ? (
        <IconCircle icon={icon} tone={tone} size={56} />
      ) : (
        <Circle size={128} color="surface">
          <IconCircle icon={icon} tone={tone} size={88} />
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
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 16, paddingBottom: 40 },
  aboveContent: { paddingVertical: 4 },
  texts: { alignSelf: 'stretch', paddingHorizontal: 16 },
  wideTexts: { paddingHorizontal: 0 },
});
