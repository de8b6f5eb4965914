import { validateNote } from '@wallet/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { FooterNote } from '../../ui/messages.tsx';
import { PauseGate } from '../availability/index.ts';
import { AmountKeypad, NoteField, TypedAmount, useAmountInput } from '../payments/index.ts';
import { useIsOffline, WalletScreen } from '../wallet/index.ts';

/** Edits the amount and note of the Lightning invoice. Both are optional. */
export function ReceiveAmountScreen({ navigation, route: { params } }: ScreenProps<'ReceiveAmount'>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const input = useAmountInput('BTC', { initialAmount: params.amountSats ?? 0 });
  const [note, setNote] = useState(params.note ?? '');
  const amountSats = input.amount > 0 ? input.amount : null;

  const footer = (
    <>
      {/* The footer rises with the system keyboard, where the keypad would cover the note. */}
      {!isKeyboardVisible && <AmountKeypad input={input} />}
      <FooterNote message={isOffline ? t('wallet.restrictions.offline') : null} />
      <Button
        label={t('receive.createInvoice')}
        isDisabled={isOffline || input.needsRate || validateNote(note) !== null}
        onPress={() => navigation.popTo('Receive', { amountSats, note }, { merge: true })}
      />
    </>
  );
  return (
    <PauseGate features={['lightning']}>
      <WalletScreen footer={footer}>
        <TypedAmount input={input} hint={amountSats === null ? t('receive.amountHint') : null} />
        <NoteField label={t('receive.note')} note={note} onChange={setNote} />
      </WalletScreen>
    </PauseGate>
  );
}
