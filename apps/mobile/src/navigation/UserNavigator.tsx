import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineAtmData } from '../features/atms/index.ts';
import { ConvertAmountScreen, ConvertQuoteScreen } from '../features/convert/index.ts';
import { HistoryDatesScreen, HistoryFilterScreen, StatementScreen } from '../features/history/index.ts';
import { PushRegistration } from '../features/notifications/index.ts';
import { UnconfirmedPaymentResolver } from '../features/payments/index.ts';
import { OfflineSupportInfo } from '../features/support/index.ts';
import { PaymentResultScreen, TransactionDetailScreen } from '../features/transactions/index.ts';
import { WalletPoller } from '../features/wallet/index.ts';
import { PinPromptProvider } from '../session/PinPromptProvider.tsx';
import { renderAccountScreens } from './account-screens.tsx';
import { renderBusinessScreens } from './business-screens.tsx';
import { renderDollarTransferScreens } from './dollar-transfer-screens.tsx';
import { renderIdentityScreens } from './identity-screens.tsx';
import { NO_HEADER_OPTIONS, SHEET_OPTIONS, Stack, useStackOptions } from './stack.ts';
import { TabNavigator } from './TabNavigator.tsx';
import { renderTransferScreens } from './transfer-screens.tsx';

export function UserNavigator(): ReactNode {
  const { t } = useTranslation();
  const stackOptions = useStackOptions();
  const { defaultOptions, buildFlowOptions } = stackOptions;
  return (
    <PinPromptProvider>
      <WalletPoller />
      <UnconfirmedPaymentResolver />
      <OfflineAtmData />
      <OfflineSupportInfo />
      <PushRegistration />
      <Stack.Navigator screenOptions={defaultOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} options={NO_HEADER_OPTIONS} />

        {renderTransferScreens(t, stackOptions)}
        {renderDollarTransferScreens(t, stackOptions)}
        {renderBusinessScreens(t, stackOptions)}

        <Stack.Screen
          name="ConvertAmount"
          component={ConvertAmountScreen}
          options={buildFlowOptions(t('convert.title'))}
        />
        <Stack.Screen name="ConvertQuote" component={ConvertQuoteScreen} options={{ title: t('convert.title') }} />

        <Stack.Screen name="PaymentResult" component={PaymentResultScreen} options={NO_HEADER_OPTIONS} />
        <Stack.Screen
          name="TransactionDetail"
          component={TransactionDetailScreen}
          options={{ title: t('transactions.detailTitle') }}
        />
        <Stack.Screen name="HistoryFilter" component={HistoryFilterScreen} options={SHEET_OPTIONS} />
        <Stack.Screen name="HistoryDates" component={HistoryDatesScreen} options={buildFlowOptions('')} />
        <Stack.Screen name="Statement" component={StatementScreen} options={buildFlowOptions('')} />

        {renderAccountScreens(t)}
        {renderIdentityScreens()}
      </Stack.Navigator>
    </PinPromptProvider>
  );
}
