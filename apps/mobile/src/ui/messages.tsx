import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon.tsx';
import { FadeInView } from './motion.tsx';
import { Text } from './Text.tsx';
import { useAnnouncement } from './use-announcement.ts';

interface MessageProps {
  /** Nothing renders without one. */
  message: string | null | undefined;
}

export const ErrorMessage = memo(function ErrorMessage({
  message,
  isCentered,
}: MessageProps & { isCentered?: boolean }): ReactNode {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <FadeInView style={[styles.error, isCentered && styles.centered]}>
      <Icon icon={CircleAlert} size={18} color="danger" />
      <Text role="alert" variant="label" weight="medium" color="danger" style={{ flexShrink: 1 }}>
        {message}
      </Text>
    </FadeInView>
  );
});

/** A muted line above a footer button, such as the reason why the button is disabled. */
export function FooterNote({ message }: MessageProps): ReactNode {
  if (!message) {
    return null;
  }
  return (
    <Text variant="caption" color="textMuted" align="center">
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  error: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 8 },
  centered: { justifyContent: 'center' },
});
