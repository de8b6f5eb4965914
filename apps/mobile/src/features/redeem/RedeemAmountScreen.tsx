import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { AmountKeypad, TypedAmount, useAmountInput, useSatsRange } from '../payments/index.ts';
import { WalletScreen } from '../wallet/index.ts';

export function RedeemAmountScreen({ navigation, route: { params } }: ScreenProps<'RedeemAmount'>): ReactNode {
  const { t } = useTranslation();
  const input = useAmountInput('BTC');
  const { hint, errorMessage } = useSatsRange(params.withdrawRequest, input);
  const footer = (
    <>
      <AmountKeypad input={input} />
      <Button
        label={t('common.continue')}
        isDisabled={input.amount === 0 || errorMessage !== null}
        onPress={() => navigation.popTo('Redeem', { ...params, amountSats: input.amount })}
      />
    </>
  );
  return (
    <WalletScreen footer={footer}>
      <TypedAmount input={input} errorMessage={errorMessage} hint={hint} />
    </WalletScreen>
  );
}
