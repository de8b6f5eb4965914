import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { useIsKycIncomplete } from '../../session/use-user.ts';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Touchable } from '../../ui/Touchable.tsx';
import { useRate } from '../rates/index.ts';
import { useIsOffline } from '../wallet/index.ts';

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isKycIncomplete = useIsKycIncomplete();
  const isOffline = useIsOffline();
  // Offline, every screen still opens and disables its own money action.
  const isDisabled = (useRate().isUnavailable && !isOffline) || isKycIncomplete;
  return (
    <Touchable
      label={t('convert.title')}
      disabled={isDisabled}
      onPress={() => navigation.navigate('ConvertAmount', {})}
    >
      <Card variant="outlined" style={{ paddingVertical: 4, opacity: isDisabled ? 0.45 : 1 }}>
        <ListRow
          leading={<IconCircle icon={ArrowLeftRight} tone="primary" />}
          title={t('convert.title')}
          subtitle={t('home.convertDescription')}
          trailing={<Icon icon={ChevronRight} color="textMuted" />}
        />
      </Card>
    </Touchable>
  );
}
