import { CURRENCIES, type Currency, formatAmount, formatPhone, getBalance } from '@wallet/domain';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { buildHeaderButton } from '../../ui/header-options.tsx';
import { FooterNote } from '../../ui/messages.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { FreezeGate, PauseSummary } from '../availability/index.ts';
import { ContactList } from '../contacts/index.ts';
import { useOpenDestination } from '../destinations/index.ts';
import { useDefaultCurrency } from '../payments/index.ts';
import { usePaymentRestriction, useWallet, WalletScreen } from '../wallet/index.ts';
import { DestinationField } from './DestinationField.tsx';
import { RecentRecipients } from './RecentRecipients.tsx';

function useCurrencyOptions(walletId: string | undefined): { value: Currency; label: string; detail?: string }[] {
  const { t } = useTranslation();
  const { data: wallet } = useWallet(walletId);
  const isCompact = useIsCompact();
  return CURRENCIES.map((value) => {
    const name = t(`wallet.currencies.${value}`);
    if (!wallet) {
      return { value, label: name };
    }
    const balance = formatAmount(getBalance(wallet, value), value);
    return isCompact ? { value, label: balance } : { value, label: name, detail: balance };
  });
}

export function SendRecipientScreen({ navigation, route }: ScreenProps<'SendRecipient'>): ReactNode {
  const { t } = useTranslation();
  const { walletId, destination: linkedDestination } = route.params;
  const restriction = usePaymentRestriction();
  const [currency, setCurrency] = useState(useDefaultCurrency(walletId));
  const [text, setText] = useState('');
  const { openDestination, clearError, errorMessage, isPending } = useOpenDestination({
    walletId,
    // A link opens before the user can select a balance.
    currency: linkedDestination && text === '' ? undefined : currency,
  });

  function changeText(nextText: string): void {
    setText(nextText);
    clearError();
  }

  function submitText(destination: string): void {
    // On a short phone, the keyboard would hide the error of a rejected destination.
    Keyboard.dismiss();
    changeText(destination);
    if (restriction === null) {
      openDestination(destination);
    }
  }

  const handleLink = useEffectEvent(() => linkedDestination && submitText(linkedDestination));
  useEffect(() => void handleLink(), []);
  useLayoutEffect(() => {
    const scanButton = {
      icon: ScanLine,
      label: t('scan.title'),
      onPress: (): void => navigation.navigate('Scan', { walletId, currency }),
    };
    navigation.setOptions(buildHeaderButton('right', scanButton));
  }, [currency, navigation, t, walletId]);

  const footer = (text !== '' || restriction !== null) && (
    <>
      <FooterNote message={restriction} />
      <Button
        label={t('common.continue')}
        onPress={() => submitText(text)}
        isDisabled={restriction !== null}
        isBusy={isPending}
      />
    </>
  );
  const currencyOptions = useCurrencyOptions(walletId);
  return (
    <FreezeGate walletId={walletId}>
      <WalletScreen isScrollable={false} footer={footer}>
        <PauseSummary features={['internal', 'lightning', 'onchain']} />
        <SegmentedControl options={currencyOptions} selectedValue={currency} onChange={setCurrency} />
        <DestinationField text={text} errorMessage={errorMessage} onChange={changeText} onSubmit={submitText} />
        {errorMessage === null && (
          <ContactList
            searchText={text}
            onSelect={(phone) => submitText(formatPhone(phone))}
            header={
              <RecentRecipients
                walletId={walletId}
                searchText={text}
                onSelect={(recipient) => navigation.navigate('SendAmount', { walletId, currency, recipient })}
              />
            }
          />
        )}
      </WalletScreen>
    </FreezeGate>
  );
}
