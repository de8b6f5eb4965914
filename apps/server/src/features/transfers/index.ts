export { createTransfer } from './create-transfer.ts';
export { requireDestination } from './require-destination.ts';
export { registerTransferRoutes } from './routes.ts';
