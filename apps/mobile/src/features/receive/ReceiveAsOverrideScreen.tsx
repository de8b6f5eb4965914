import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { FooterNote } from '../../ui/messages.tsx';
import { ReceiveAsSheet } from './ReceiveAsSheet.tsx';

/** Overrides "Receive bitcoin as" for the invoices of the open Receive screen. */
export function ReceiveAsOverrideScreen({ navigation, route }: ScreenProps<'ReceiveAsOverride'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ReceiveAsSheet
      selectedCurrency={route.params.receiveAs}
      onSelect={(receiveAs) => navigation.popTo('Receive', { receiveAs }, { merge: true })}
    >
      <FooterNote message={t('receive.receiveAs.overrideScope')} />
    </ReceiveAsSheet>
  );
}
