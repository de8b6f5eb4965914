import type { ErrorCode } from '@wallet/api';
import { convertRoundingDown, CURRENCIES, getConversionDirection } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { AmountEntry, useAmountInput } from '../payments/index.ts';
import { useRate } from '../rates/index.ts';

export function ConvertAmountScreen({ navigation, route }: ScreenProps<'ConvertAmount'>): ReactNode {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const { walletId } = route.params;
  const { centsPerBtc, isUnavailable } = useRate();
  const input = useAmountInput('USD');
  const { amount, currency } = input;

  function findErrorCode(): ErrorCode | null {
    if (isUnavailable) {
      return 'rate_unavailable';
    }
    const isTooSmall = amount > 0 && centsPerBtc !== null && convertRoundingDown(amount, currency, centsPerBtc) === 0;
    return isTooSmall ? 'conversion_too_small' : null;
  }

  const errorCode = findErrorCode();
  return (
    <AmountEntry
      walletId={walletId}
      input={input}
      maximumLabel={t('convert.convertAll')}
      errorMessage={errorCode && describeCode(errorCode)}
      onSubmit={() =>
        navigation.navigate('ConvertQuote', {
          walletId,
          direction: getConversionDirection(currency),
          inputAmount: amount,
        })
      }
    >
      <SegmentedControl
        options={CURRENCIES.map((value) => ({
          value,
          label: t(`convert.directions.${getConversionDirection(value)}`),
        }))}
        selectedValue={currency}
        onChange={(inputCurrency) => input.setAmount(0, inputCurrency)}
      />
    </AmountEntry>
  );
}
