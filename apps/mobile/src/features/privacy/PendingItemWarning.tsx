import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { GetHelpButton } from '../support/index.ts';
import { WalletScreen } from '../wallet/index.ts';

/** A freeze or a debt also counts as pending. History shows neither, so the screen offers support too. */
export function PendingItemWarning(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const footer = (
    <>
      <Button label={t('deletion.openHistory')} onPress={() => navigation.popTo('Tabs', { screen: 'History' })} />
      <GetHelpButton />
    </>
  );
  return (
    <WalletScreen footer={footer}>
      <StatusView
        icon={Hourglass}
        tone="warning"
        title={t('deletion.pendingTitle')}
        description={t('deletion.pendingDescription')}
      />
    </WalletScreen>
  );
}
