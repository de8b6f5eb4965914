export { BankAccountList } from './BankAccountList.tsx';
export { BankAccountRow } from './BankAccountRow.tsx';
export { BankAccountsScreen } from './BankAccountsScreen.tsx';
export { BankPickerScreen } from './BankPickerScreen.tsx';
export { BankTransferScreen } from './BankTransferScreen.tsx';
export { LinkBankAccountScreen } from './LinkBankAccountScreen.tsx';
export { useBankAccounts } from './queries.ts';
