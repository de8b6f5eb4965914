export { collectDebts } from './collect-debts.ts';
export { registerUserSupportRoutes } from './console-routes.ts';
