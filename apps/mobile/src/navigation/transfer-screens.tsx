import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { ReceiveScreen } from '../features/receive/index.ts';
import { ScanScreen, SendAmountScreen, SendRecipientScreen, SendReviewScreen } from '../features/send/index.ts';
import { Stack, type StackOptions } from './stack.ts';

/** The screens of Send and Receive. */
export function renderTransferScreens(t: TFunction, { buildFlowOptions }: StackOptions): ReactNode {
  return (
    <>
      <Stack.Screen name="SendRecipient" component={SendRecipientScreen} options={buildFlowOptions(t('send.title'))} />
      <Stack.Screen name="Scan" component={ScanScreen} options={buildFlowOptions(t('scan.title'))} />
      <Stack.Screen name="SendAmount" component={SendAmountScreen} />
      <Stack.Screen name="SendReview" component={SendReviewScreen} options={{ title: t('common.review') }} />
      <Stack.Screen name="Receive" component={ReceiveScreen} options={buildFlowOptions(t('receive.title'))} />
    </>
  );
}
