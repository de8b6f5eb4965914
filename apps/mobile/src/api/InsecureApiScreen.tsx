import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device-services.ts';
import { FooterNote } from '../ui/messages.tsx';
import { Screen } from '../ui/Screen.tsx';
import { StatusView } from '../ui/StatusView.tsx';

/** Replaces the whole app in a build whose API address is missing or not encrypted. */
export function InsecureApiScreen(): ReactNode {
  const { t } = useTranslation();
  const { splashScreen } = useDevice();
  useEffect(() => splashScreen.hide(), [splashScreen]);
  return (
    <Screen hasHeader={false} footer={<FooterNote message={t('common.insecureApi.cause')} />}>
      <StatusView
        icon={ShieldAlert}
        tone="danger"
        title={t('common.insecureApi.title')}
        description={t('common.insecureApi.description')}
      />
    </Screen>
  );
}
