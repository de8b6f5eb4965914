import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { useScreenTitle } from '../../routes/use-screen-title.ts';
import { AmountEntry, useAmountInput } from '../payments/index.ts';

export function SendAmountScreen({ navigation, route }: ScreenProps<'SendAmount'>): ReactNode {
  const { t } = useTranslation();
  const { walletId, recipient } = route.params;
  const input = useAmountInput(route.params.currency);
  useScreenTitle(t('send.toName', { name: recipient.displayName }));

  function openReview(): void {
    // A username is never reassigned, so the payment reaches the wallet that was looked up.
    navigation.navigate('SendReview', {
      walletId,
      destination: `@${recipient.username}`,
      currency: input.currency,
      amount: input.amount,
    });
  }
  return (
    <AmountEntry
      walletId={walletId}
      features={['internal']}
      input={input}
      maximumLabel={t('send.sendAll')}
      onSubmit={openReview}
    />
  );
}
