import { CURRENCIES, type Currency, formatAmount, formatPhone, getBalance } from '@wallet/domain';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { buildHeaderButton } from '../../ui/header-options.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { FooterNote } from '../../ui/messages.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { FreezeGate, PauseSummary } from '../availability/index.ts';
import { ContactList } from '../contacts/index.ts';
import { useOpenDestination, usePasteText } from '../destinations/index.ts';
import { usePaymentRestriction, useWallet, WalletScreen } from '../wallet/index.ts';
import { RecentRecipients } from './RecentRecipients.tsx';

function useCurrencyOptions(walletId: string | undefined): { value: Currency; label: string }[] {
  const { t } = useTranslation();
  const { data: wallet } = useWallet(walletId);
  return CURRENCIES.map((value) => {
    const name = t(`wallet.currencies.${value}`);
    return { value, label: wallet ? `${name} · ${formatAmount(getBalance(wallet, value), value)}` : name };
  });
}

export function SendRecipientScreen({ navigation, route }: ScreenProps<'SendRecipient'>): ReactNode {
  const { t } = useTranslation();
  const { walletId, destination: linkedDestination } = route.params;
  const restriction = usePaymentRestriction();
  const [currency, setCurrency] = useState<Currency>('USD');
  const [text, setText] = useState('');
  const paste = usePasteText(submitText);
  const { openDestination, clearError, errorMessage, isPending } = useOpenDestination({
    walletId,
    // A link opens before the user can select a balance.
    currency: linkedDestination && text === '' ? undefined : currency,
  });

  function changeText(nextText: string): void {
    setText(nextText);
    paste.clearError();
    clearError();
  }

  function submitText(destination: string): void {
    changeText(destination);
    if (restriction === null && destination !== '') {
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
  return (
    <FreezeGate walletId={walletId}>
      <WalletScreen isScrollable={false} footer={footer}>
        <PauseSummary features={['internal', 'lightning', 'onchain']} />
        <SegmentedControl options={useCurrencyOptions(walletId)} selectedValue={currency} onChange={setCurrency} />
        <TextField
          label={t('send.destination')}
          placeholder={t('send.destinationPlaceholder')}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => submitText(text)}
          errorMessage={paste.errorMessage ?? errorMessage}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="email"
          returnKeyType="go"
          leading={<Icon icon={Search} color="textMuted" />}
          trailing={<TextButton label={t('send.paste')} onPress={paste.pasteText} />}
        />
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
      </WalletScreen>
    </FreezeGate>
  );
}
