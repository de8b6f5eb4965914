export { registerSignInRoutes } from './routes.ts';
export { setPin } from './set-pin.ts';
export { deleteExpiredSignInCodes } from './sign-in-codes.ts';
