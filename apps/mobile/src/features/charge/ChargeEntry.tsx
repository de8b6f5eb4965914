import type { ChargeRequest } from '@wallet/api';
import { CHARGE_RAILS, type ChargeRail, type Currency, formatAmount, validateNote } from '@wallet/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Keypad } from '../../ui/Keypad.tsx';
import { Column } from '../../ui/layout.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { AmountDisplay, NoteField, useAmountInput } from '../payments/index.ts';
import { useRate } from '../rates/index.ts';
import { useIsOffline } from '../wallet/index.ts';
import { ChargeHint } from './ChargeHint.tsx';
import { PausedCharge } from './PausedCharge.tsx';
import { RailSelector } from './RailSelector.tsx';
import { shortenNote } from './shorten-note.ts';
import { useRailPauses } from './use-rail-pauses.ts';

interface ChargeEntryProps {
  titleBar: ReactNode;
  settlementCurrency: Currency;
  initialRequest: ChargeRequest;
  /** The rejection of `initialRequest`. */
  error: unknown;
  isSubmitting: boolean;
  onSubmit: (request: ChargeRequest) => void;
}

/** Returns the reason to show beside the disabled Charge button, or null. */
function useChargeRestriction(rail: ChargeRail): string | null {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const { isUnavailable } = useRate();
  if (useIsOffline()) {
    return t('charge.offline');
  }
  return rail === 'lightning' && isUnavailable ? describeCode('lightning_charge_unavailable') : null;
}

export function ChargeEntry({
  titleBar,
  settlementCurrency,
  initialRequest,
  error,
  isSubmitting,
  onSubmit,
}: ChargeEntryProps): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const { text, amount: usdCents, pressKey } = useAmountInput('USD', { initialAmount: initialRequest.usdCents });
  const [rail, setRail] = useState(initialRequest.rail);
  const [note, setNote] = useState(initialRequest.note ?? '');
  const [isEditingNote, setIsEditingNote] = useState(false);
  const editNote = useCallback(() => setIsEditingNote(true), []);
  const restriction = useChargeRestriction(rail);
  const pauses = useRailPauses(settlementCurrency);
  const isNoteInvalid = validateNote(note) !== null;
  const isUnchanged = usdCents === initialRequest.usdCents && rail === initialRequest.rail;
  const errorMessage = isUnchanged && !restriction ? describeError(error) : null;
  const showsHint = restriction === null && errorMessage === null && !isEditingNote;

  const pause = pauses[rail];
  if (pause) {
    const availableRail = CHARGE_RAILS.find((value) => !pauses[value]);
    return <PausedCharge titleBar={titleBar} pause={pause} availableRail={availableRail} onSelectRail={setRail} />;
  }

  // The system keyboard takes the keypad's space while the note is edited.
  const footer = (
    <>
      {!isEditingNote && (
        <>
          <RailSelector rail={rail} settlementCurrency={settlementCurrency} onChange={setRail} />
          <Keypad onKeyPress={pressKey} extraKey="decimalPoint" />
        </>
      )}
      <Button
        label={usdCents === 0 ? t('charge.title') : t('charge.submit', { amount: formatAmount(usdCents, 'USD') })}
        onPress={() => onSubmit({ rail, usdCents, note })}
        isDisabled={usdCents === 0 || isNoteInvalid || restriction !== null}
        isBusy={isSubmitting}
      />
    </>
  );
  const noteControl = isEditingNote ? (
    <NoteField note={note} onChange={setNote} autoFocus onBlur={() => setIsEditingNote(isNoteInvalid)} />
  ) : (
    <Column align="center">
      <Chip label={shortenNote(note) || t('send.addNote')} icon={Pencil} onPress={editNote} />
    </Column>
  );
  return (
    <Screen hasHeader={false} footer={footer}>
      {titleBar}
      <Column fillsHeight={!isEditingNote} justify="center" gap={isEditingNote ? 16 : 8}>
        <AmountDisplay text={text} unit="USD" />
        <ErrorMessage message={errorMessage} isCentered />
        {restriction !== null && !isEditingNote ? <Banner message={restriction} /> : noteControl}
      </Column>
      {showsHint && <ChargeHint rail={rail} hasAmount={usdCents > 0} />}
    </Screen>
  );
}
