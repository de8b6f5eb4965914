import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode } from 'react';
import type { TransferTarget } from '../../routes/dollar-transfers.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { getTargetName } from './get-target-name.ts';

/** Names the bank account or the ATM below the typed amount. */
export const TargetLabel = memo(function TargetLabel({ target }: { target: TransferTarget }): ReactNode {
  return (
    <Row gap={8} justify="center">
      <Icon icon={target.rail === 'atm' ? MapPin : Landmark} size={16} color="textMuted" />
      <Text variant="segment" weight="medium" color="textMuted" numberOfLines={2} style={{ flexShrink: 1 }}>
        {getTargetName(target)}
      </Text>
    </Row>
  );
});
