import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useCashierStatus, useOpenTerminal } from '../../session/cashier-mode.ts';
import { Card } from '../../ui/Card.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { TerminalRow } from '../terminals/index.ts';
import { WalletScreen } from '../wallet/index.ts';

/** Lists the terminals of the cashier's phone, and opens the one that is pressed. */
export function TerminalPicker({ onOpened }: { onOpened?: () => void }): ReactNode {
  const { t } = useTranslation();
  const terminals = useCashierStatus().data?.terminals;
  const opening = useOpenTerminal();
  return (
    <>
      <Heading title={t('cashier.chooseTitle')} description={t('cashier.chooseDescription')} />
      <ErrorMessage message={useErrorMessages().describeError(opening.error)} />
      <Card variant="outlined" hasRows>
        {terminals?.map((terminal) => (
          <TerminalRow
            key={terminal.id}
            terminal={terminal}
            subtitle={terminal.businessName}
            onPress={() => opening.mutate(terminal.id, { onSuccess: onOpened })}
          />
        ))}
      </Card>
    </>
  );
}

export function SwitchTerminalScreen({ navigation }: ScreenProps<'SwitchTerminal'>): ReactNode {
  return (
    <WalletScreen>
      <TerminalPicker onOpened={() => navigation.goBack()} />
    </WalletScreen>
  );
}
