import type { Currency } from '@wallet/domain';
import { type ReactNode, useState } from 'react';
import type { ScreenProps } from '../../routes/index.ts';
import type { SendReviewParams } from '../../routes/send.ts';
import { useReplaceFlow } from '../../routes/use-replace-flow.ts';
import { useWallet } from '../wallet/index.ts';
import type { UnifiedCodeRail } from './RailSelector.tsx';
import { selectBalance } from './select-balance.ts';
import { TransferReview } from './TransferReview.tsx';
import { useConversionRate } from './use-conversion-rate.ts';

/** Selects the balance once, so that a change of the wallet or the rate cannot switch it during Review. */
function useInitialCurrency({ walletId, currency = 'BTC', amount, fixedSats }: SendReviewParams): Currency {
  const { data: wallet } = useWallet(walletId);
  const centsPerBtc = useConversionRate();
  const [initialCurrency] = useState(
    amount === undefined && fixedSats !== undefined
      ? selectBalance({ wallet, centsPerBtc, requiredSats: fixedSats, preferredCurrency: currency })
      : currency,
  );
  return initialCurrency;
}

export function SendReviewScreen({ route: { params } }: ScreenProps<'SendReview'>): ReactNode {
  const replaceFlow = useReplaceFlow();
  const { initialNote = '', onchainDestination, payRequest } = params;
  const [rail, setRail] = useState<UnifiedCodeRail>('lightning');
  const [typedNote, setTypedNote] = useState(initialNote);
  const [invoiceCache] = useState(() => new Map<string, string>());
  const [chosenCurrency, setChosenCurrency] = useState<Currency | null>(null);
  const initialCurrency = useInitialCurrency(params);

  const currency = chosenCurrency ?? initialCurrency;
  const destination = onchainDestination && rail === 'onchain' ? onchainDestination : params.destination;
  const note = payRequest ? initialNote : typedNote;
  const review = { ...params, currency, initialNote: note };
  return (
    <TransferReview
      key={[destination, currency, initialNote].join()}
      request={{ ...review, destination }}
      invoiceCache={invoiceCache}
      railChoice={onchainDestination === undefined ? undefined : { rail, onChange: setRail }}
      chosenCurrency={chosenCurrency}
      onChooseCurrency={setChosenCurrency}
      note={note}
      onChangeNote={setTypedNote}
      onSubmitted={(transactionId) => replaceFlow('SendResult', { transactionId, review })}
    />
  );
}
