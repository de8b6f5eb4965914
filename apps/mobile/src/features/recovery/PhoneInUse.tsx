import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetRecoveryType } from '../../session/session-store.ts';
import { useSignOut } from '../../session/use-sign-out.ts';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { StatusView } from '../../ui/StatusView.tsx';

/** A wallet cannot move to a number that has a PIN. */
export function PhoneInUse(): ReactNode {
  const { t } = useTranslation();
  const setRecoveryType = useSetRecoveryType();
  const signOut = useSignOut(t('recovery.phoneInUse.signOutMessage'));
  const footer = (
    <>
      <Button label={t('recovery.phoneInUse.enterPin')} onPress={() => setRecoveryType(undefined)} />
      <Button variant="secondary" label={t('recovery.phoneInUse.useAnotherPhone')} onPress={signOut} />
    </>
  );
  return (
    <Screen footer={footer}>
      <StatusView
        icon={CircleAlert}
        tone="warning"
        title={t('recovery.phoneInUse.title')}
        description={t('recovery.phoneInUse.description')}
      />
    </Screen>
  );
}
