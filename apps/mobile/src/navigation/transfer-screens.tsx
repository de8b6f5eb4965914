import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { BusinessCodeScreen } from '../features/business/index.ts';
import {
  ReceiveAmountScreen,
  ReceiveAsOverrideScreen,
  ReceiveAsSettingScreen,
  ReceiveScreen,
} from '../features/receive/index.ts';
import { RedeemAmountScreen, RedeemScreen } from '../features/redeem/index.ts';
import { ScanScreen } from '../features/scan/index.ts';
import {
  SendAmountScreen,
  SendBitcoinAmountScreen,
  SendRecipientScreen,
  SendResultScreen,
} from '../features/send/index.ts';
import { OnchainSpeedScreen, SendCommentScreen, SendReviewScreen } from '../features/send-review/index.ts';
import { NO_HEADER_OPTIONS, SHEET_OPTIONS, Stack, type StackOptions } from './stack.ts';

/** The screens of Send and Receive. */
export function renderTransferScreens(t: TFunction, { buildFlowOptions }: StackOptions): ReactNode {
  return (
    <>
      <Stack.Screen name="SendRecipient" component={SendRecipientScreen} options={buildFlowOptions(t('send.title'))} />
      <Stack.Screen name="Scan" component={ScanScreen} options={buildFlowOptions(t('scan.title'))} />
      <Stack.Screen name="SendAmount" component={SendAmountScreen} />
      <Stack.Screen name="SendBitcoinAmount" component={SendBitcoinAmountScreen} />
      <Stack.Screen name="SendReview" component={SendReviewScreen} options={{ title: t('common.review') }} />
      <Stack.Screen name="SendComment" component={SendCommentScreen} options={{ title: t('send.comment.title') }} />
      <Stack.Screen name="SendResult" component={SendResultScreen} options={NO_HEADER_OPTIONS} />
      <Stack.Screen name="OnchainSpeed" component={OnchainSpeedScreen} options={SHEET_OPTIONS} />
      <Stack.Screen name="Receive" component={ReceiveScreen} options={buildFlowOptions(t('receive.title'))} />
      <Stack.Screen
        name="ReceiveAmount"
        component={ReceiveAmountScreen}
        options={{ title: t('receive.amountTitle') }}
      />
      <Stack.Screen name="ReceiveAsSetting" component={ReceiveAsSettingScreen} options={SHEET_OPTIONS} />
      <Stack.Screen name="ReceiveAsOverride" component={ReceiveAsOverrideScreen} options={SHEET_OPTIONS} />
      <Stack.Screen
        name="BusinessCode"
        component={BusinessCodeScreen}
        options={buildFlowOptions(t('business.poster.title'))}
      />
      <Stack.Screen name="Redeem" component={RedeemScreen} options={{ title: t('redeem.title') }} />
      <Stack.Screen name="RedeemAmount" component={RedeemAmountScreen} options={{ title: t('redeem.changeAmount') }} />
    </>
  );
}
