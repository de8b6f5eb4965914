import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Icon } from './Icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';

/** A muted sentence that says what happens to the money if something goes wrong. */
export function SafetyNote({ message }: { message: string }): ReactNode {
  return (
    <Row gap={12} style={{ padding: 4 }}>
      <Icon icon={ShieldCheck} size={24} color="textMuted" />
      <Text variant="caption" color="textMuted" style={{ flex: 1 }}>
        {message}
      </Text>
    </Row>
  );
}
