import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { AtmDetailScreen, AtmsScreen, CashCodeScreen } from '../features/atms/index.ts';
import {
  BankAccountsScreen,
  BankPickerScreen,
  BankTransferScreen,
  LinkBankAccountScreen,
} from '../features/banks/index.ts';
import { DollarAmountScreen, DollarMethodScreen, DollarReviewScreen } from '../features/dollar-transfers/index.ts';
import { Stack, type StackOptions } from './stack.ts';

/** The screens of Deposit, Withdraw, linked banks and ATMs. */
export function renderDollarTransferScreens(t: TFunction, { buildFlowOptions }: StackOptions): ReactNode {
  return (
    <>
      <Stack.Screen name="DollarMethod" component={DollarMethodScreen} options={buildFlowOptions('')} />
      <Stack.Screen name="DollarAmount" component={DollarAmountScreen} />
      <Stack.Screen name="DollarReview" component={DollarReviewScreen} options={{ title: t('common.review') }} />

      <Stack.Screen name="BankAccounts" component={BankAccountsScreen} options={{ title: t('banks.title') }} />
      <Stack.Screen name="BankPicker" component={BankPickerScreen} options={{ title: t('banks.chooseBank') }} />
      <Stack.Screen name="LinkBankAccount" component={LinkBankAccountScreen} options={{ title: t('banks.link') }} />
      <Stack.Screen name="BankTransfer" component={BankTransferScreen} options={buildFlowOptions('')} />

      <Stack.Screen name="Atms" component={AtmsScreen} options={{ headerTransparent: true }} />
      <Stack.Screen name="AtmDetail" component={AtmDetailScreen} options={{ title: t('atms.detailTitle') }} />
      <Stack.Screen name="CashCode" component={CashCodeScreen} options={buildFlowOptions('')} />
    </>
  );
}
