export { completeSignUp } from './complete-sign-up.ts';
export { reloadSessionStatus } from './get-session-status.ts';
export { hashNewPin, storeNewPin } from './new-pin.ts';
export { registerSignInRoutes } from './routes.ts';
export { sendSignInCode } from './send-sign-in-code.ts';
export { consumeSignInCode, deleteExpiredSignInCodes } from './sign-in-codes.ts';
