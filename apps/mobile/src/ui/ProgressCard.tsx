import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card.tsx';
import { Row } from './layout.tsx';
import { ProgressBar } from './ProgressBar.tsx';
import { Text } from './Text.tsx';

interface ProgressCardProps {
  icon: ReactNode;
  label: string;
  /** The progress in words, such as "24 s left". */
  value: string;
  fraction: number;
}

export function ProgressCard({ icon, label, value, fraction }: ProgressCardProps): ReactNode {
  return (
    <Card variant="outlined">
      <Row wraps justify="space-between" style={{ columnGap: 12 }}>
        <Row gap={8} style={styles.shrinkable}>
          {icon}
          <Text variant="label" style={styles.shrinkable}>
            {label}
          </Text>
        </Row>
        <Text variant="label" weight="regular" color="textMuted" isTabular>
          {value}
        </Text>
      </Row>
      <ProgressBar fraction={fraction} />
    </Card>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
