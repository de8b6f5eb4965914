export { createTransfer } from './create-transfer.ts';
export { registerTransferRoutes } from './routes.ts';
