import type { Pause } from '@wallet/api';
import type { ChargeRail } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button.tsx';
import { FooterNote } from '../../ui/messages.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { PauseReason } from '../availability/index.ts';
import { OfflineBanner } from '../wallet/index.ts';

interface PausedChargeProps {
  titleBar: ReactNode;
  pause: Pause;
  /** A rail that is not paused, if there is one. */
  availableRail: ChargeRail | undefined;
  onSelectRail: (rail: ChargeRail) => void;
}

/** Replaces the keypad while the selected rail is paused. */
export function PausedCharge({ titleBar, pause, availableRail, onSelectRail }: PausedChargeProps): ReactNode {
  const { t } = useTranslation();
  const footer = availableRail ? (
    <Button label={t(`pauses.chargeInstead.${availableRail}`)} onPress={() => onSelectRail(availableRail)} />
  ) : (
    <FooterNote message={t('pauses.noChargeRail')} />
  );
  return (
    <Screen hasHeader={false} footer={footer}>
      {titleBar}
      <OfflineBanner />
      <PauseReason pause={pause} />
    </Screen>
  );
}
