export { AssignedTerminals } from './AssignedTerminals.tsx';
export { CashierMenuScreen } from './CashierMenuScreen.tsx';
export { CashierSalesScreen } from './CashierSalesScreen.tsx';
export { CashierScreen } from './CashierScreen.tsx';
export { SwitchTerminalScreen } from './SwitchTerminalScreen.tsx';
