import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { ReceiveAmountScreen, ReceiveScreen } from '../features/receive/index.ts';
import { ScanScreen } from '../features/scan/index.ts';
import {
  OnchainSpeedScreen,
  SendAmountScreen,
  SendBitcoinAmountScreen,
  SendRecipientScreen,
  SendResultScreen,
  SendReviewScreen,
} from '../features/send/index.ts';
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
      <Stack.Screen name="SendResult" component={SendResultScreen} options={NO_HEADER_OPTIONS} />
      <Stack.Screen name="OnchainSpeed" component={OnchainSpeedScreen} options={SHEET_OPTIONS} />
      <Stack.Screen name="Receive" component={ReceiveScreen} options={buildFlowOptions(t('receive.title'))} />
      <Stack.Screen
        name="ReceiveAmount"
        component={ReceiveAmountScreen}
        options={{ title: t('receive.amountTitle') }}
      />
    </>
  );
}
