import { hasErrorCode, type TaxLookupRequest } from '@wallet/api';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { TaxFormCard } from './TaxFormCard.tsx';

const FAILURE_STATES = {
  tax_form_not_found: { icon: FileSearch, tone: 'warning', action: 'edit' },
  tax_form_already_paid: { icon: FileCheck, tone: 'success', action: 'listPayments' },
  tax_payment_pending: { icon: Hourglass, tone: 'warning', action: 'listPayments' },
  tax_authority_unavailable: { icon: CloudOff, tone: 'warning', action: 'retry' },
} as const;

type TaxFailureCode = keyof typeof FAILURE_STATES;

/** Returns the code of `error` if it leaves nothing to pay for now. */
export function getTaxFailureCode(error: unknown): TaxFailureCode | undefined {
  return (Object.keys(FAILURE_STATES) as TaxFailureCode[]).find((code) => hasErrorCode(error, code));
}

interface TaxFailureProps {
  code: TaxFailureCode;
  request: TaxLookupRequest;
  onRetry: () => void;
}

export function TaxFailure({ code, request, onRetry }: TaxFailureProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { action, ...appearance } = FAILURE_STATES[code];
  const buttons = {
    edit: { label: t('taxes.checkDetails'), onPress: () => navigation.goBack() },
    listPayments: { label: t('taxes.seePastPayments'), onPress: () => navigation.replace('TaxPayments') },
    retry: { label: t('common.retry'), onPress: onRetry },
  };
  return (
    <WalletScreen footer={<Button {...buttons[action]} />}>
      <StatusView
        {...appearance}
        title={t(`taxes.failures.${code}`)}
        description={useErrorMessages().describeCode(code)}
        hasContentBelow
      />
      <TaxFormCard form={request} />
    </WalletScreen>
  );
}
