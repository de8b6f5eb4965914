import {
  convertRoundingDown,
  CURRENCIES,
  type Currency,
  DAILY_CONVERSION_LIMIT_CENTS,
  formatAmount,
  getConversionDirection,
} from '@wallet/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { AmountEntry, useAmountInput, useDefaultCurrency } from '../payments/index.ts';
import { useRate } from '../rates/index.ts';

interface DirectionSelectorProps {
  /** The currency that is converted. */
  currency: Currency;
  onChange: (currency: Currency) => void;
}

const DirectionSelector = memo(function DirectionSelector({ currency, onChange }: DirectionSelectorProps): ReactNode {
  const { t } = useTranslation();
  const options = CURRENCIES.map((value) => ({
    value,
    label: t(`convert.directions.${getConversionDirection(value)}`),
  }));
  return <SegmentedControl options={options} selectedValue={currency} onChange={onChange} />;
});

export function ConvertAmountScreen({ navigation, route }: ScreenProps<'ConvertAmount'>): ReactNode {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const { walletId } = route.params;
  const { centsPerBtc, isUnavailable } = useRate();
  const input = useAmountInput(useDefaultCurrency(walletId));
  const { amount, currency } = input;

  function findErrorMessage(): string | null {
    if (isUnavailable) {
      return describeCode('rate_unavailable');
    }
    if (amount === 0 || centsPerBtc === null) {
      return null;
    }
    const outputAmount = convertRoundingDown(amount, currency, centsPerBtc);
    if ((currency === 'USD' ? amount : outputAmount) > DAILY_CONVERSION_LIMIT_CENTS) {
      return t('convert.overDailyLimit', { limit: formatAmount(DAILY_CONVERSION_LIMIT_CENTS, 'USD') });
    }
    return outputAmount === 0 ? describeCode('conversion_too_small') : null;
  }

  return (
    <AmountEntry
      walletId={walletId}
      features={['conversion']}
      input={input}
      maximumLabel={t('convert.convertAll')}
      errorMessage={findErrorMessage()}
      onSubmit={() =>
        navigation.navigate('ConvertQuote', {
          request: { walletId, direction: getConversionDirection(currency), inputAmount: amount },
        })
      }
    >
      <DirectionSelector currency={currency} onChange={input.setCurrency} />
    </AmountEntry>
  );
}
