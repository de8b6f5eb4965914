import { getPartialName } from '@wallet/domain';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../session/use-user.ts';
import { usePreference } from '../../state/preferences.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';

export function UserBar(): ReactNode {
  const { t } = useTranslation();
  const { data: user } = useUser();
  const [areBalancesHidden, setAreBalancesHidden] = usePreference('areBalancesHidden');
  return (
    <Row gap={8} style={{ marginBottom: -4, marginRight: -6 }}>
      <Avatar name={getPartialName(user?.fullName ?? '')} size={36} tone="onGradient" />
      <Column fillsWidth>
        {user ? (
          <Text weight="semibold" color="white" shrinksToFit>
            {`@${user.username}`}
          </Text>
        ) : (
          <Skeleton width={88} height={14} color="gradientSurface" />
        )}
      </Column>
      <IconButton
        icon={areBalancesHidden ? EyeOff : Eye}
        tone="onGradient"
        size={36}
        label={t(areBalancesHidden ? 'home.showBalances' : 'home.hideBalances')}
        onPress={() => setAreBalancesHidden(!areBalancesHidden)}
      />
    </Row>
  );
}
