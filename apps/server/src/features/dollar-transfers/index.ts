export { abandonDollarTransfer, completeDollarTransfer, startDollarTransfer } from './lifecycle.ts';
export { registerWithdrawalLimitRoutes } from './routes.ts';
export { moveWithdrawalToToday, restoreWithdrawalLimit } from './withdrawal-limit.ts';
