import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-services.ts';
import { usePermission } from '../../device/use-permission.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';

/** Replaces an empty contact list: the permission request, its denial, a skeleton or "no contacts". */
export function ContactsFallback({ isLoading }: { isLoading: boolean }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { status, requestPermission } = usePermission('contacts');

  if (!status || isLoading) {
    return <ListSkeleton rowCount={4} />;
  }
  if (status === 'granted') {
    return <Text color="textMuted">{t('contacts.empty')}</Text>;
  }
  const isDenied = status === 'denied';
  return (
    <Card variant="outlined" style={{ paddingTop: 8, gap: 8 }}>
      <ListRow
        leading={<IconCircle icon={Users} tone={isDenied ? 'neutral' : 'primary'} />}
        title={t(isDenied ? 'contacts.deniedTitle' : 'contacts.permissionTitle')}
        subtitle={t(isDenied ? 'contacts.deniedDescription' : 'contacts.permissionExplanation')}
      />
      <Button
        variant="secondary"
        label={t(isDenied ? 'common.openSettings' : 'contacts.allow')}
        onPress={() => void (isDenied ? links.openSettings() : requestPermission())}
      />
    </Card>
  );
}
