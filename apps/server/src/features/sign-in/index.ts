export { reloadSessionStatus } from './get-session-status.ts';
export { hashNewPin } from './hash-new-pin.ts';
export { registerSignInRoutes } from './routes.ts';
export { sendSignInCode } from './send-sign-in-code.ts';
export { setPin } from './set-pin.ts';
export { consumeSignInCode, deleteExpiredSignInCodes } from './sign-in-codes.ts';
