import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useNotificationSetting } from './use-notification-setting.ts';

/** Explains notifications before the system's prompt. It is shown until the user decides. */
export function NotificationsOffer({ topic }: { topic: 'kycDecision' | 'payments' }): ReactNode {
  const { t } = useTranslation();
  const { permission, isDeclined, setIsOn } = useNotificationSetting();
  if (permission !== 'undetermined' || isDeclined) {
    return null;
  }
  return (
    <Card variant="outlined" style={{ paddingTop: 8, gap: 8 }}>
      <ListRow
        leading={<IconCircle icon={Bell} tone="primary" />}
        title={t('notifications.offerTitle')}
        subtitle={t(`notifications.offers.${topic}`)}
      />
      <Row gap={12}>
        <Button fillsWidth variant="secondary" label={t('notifications.decline')} onPress={() => setIsOn(false)} />
        <Button fillsWidth label={t('notifications.accept')} onPress={() => setIsOn(true)} />
      </Row>
    </Card>
  );
}
