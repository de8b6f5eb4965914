import { getErrorMessage, type Transaction } from '@wallet/api';
import { formatAmount, getOtherCurrency, isIncomingType, toCentsPerBtc } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import { Fact, FactList, FactRow } from '../../ui/FactList.tsx';
import { Identifier } from '../../ui/Identifier.tsx';
import { DateTime } from '../../ui/time.tsx';
import { getDisplayedRail, TransactionAmount, TransactionStatusBadge } from './cells.tsx';

export function TransactionFacts({ transaction, isWide }: { transaction: Transaction; isWide?: boolean }): ReactNode {
  const { t } = useTranslation(['transactions', 'common']);
  const language = useLanguage();
  const { type, currency, feeAmount, counterparty, note, rateUsdPerBtc, failureReason } = transaction;
  const convertedAmount = transaction.outputAmount ?? transaction.counterAmount;
  const reference = transaction.txid ?? transaction.externalRef;
  const isFeeReserved = transaction.rail === 'lightning' && transaction.status === 'pending';
  const Facts = isWide ? FactRow : FactList;
  return (
    <Facts>
      <Fact label={t('common:amount')}>
        <TransactionAmount transaction={transaction} />
      </Fact>
      {feeAmount > 0 && <Fact label={t(isFeeReserved ? 'maxFee' : 'fee')}>{formatAmount(feeAmount, currency)}</Fact>}
      {convertedAmount !== undefined && (
        <Fact label={t('convertedAmount')}>{formatAmount(convertedAmount, getOtherCurrency(currency))}</Fact>
      )}
      {rateUsdPerBtc !== null && (
        <Fact label={t('rate')}>1 BTC = {formatAmount(toCentsPerBtc(rateUsdPerBtc), 'USD')}</Fact>
      )}
      <Fact label={t('common:status')}>
        <TransactionStatusBadge status={transaction.status} />
      </Fact>
      {failureReason && <Fact label={t('failureReason')}>{getErrorMessage(failureReason, language)}</Fact>}
      <Fact label={t('rail')}>{t(`common:rails.${getDisplayedRail(transaction)}`)}</Fact>
      {counterparty && <Fact label={t(isIncomingType(type) ? 'from' : 'to')}>{counterparty}</Fact>}
      {transaction.counterpartyUsername && <Fact label={t('username')}>@{transaction.counterpartyUsername}</Fact>}
      {note && <Fact label={t('note')}>{note}</Fact>}
      <Fact label={t('common:date')}>
        <DateTime value={transaction.createdAt} />
      </Fact>
      {reference && (
        <Fact label={t('reference')}>
          <Identifier value={reference} />
        </Fact>
      )}
      {transaction.preimage && (
        <Fact label={t('preimage')}>
          <Identifier value={transaction.preimage} />
        </Fact>
      )}
      <Fact label={t('id')}>
        <Identifier value={transaction.id} />
      </Fact>
    </Facts>
  );
}
