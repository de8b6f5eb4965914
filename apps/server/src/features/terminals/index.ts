export { openOwnWallet, openTerminal, startCashierSession } from './cashier-sessions.ts';
export { createTerminal } from './terminals.ts';
export { registerTerminalRoutes } from './routes.ts';
export { updateTerminal } from './update-terminal.ts';
