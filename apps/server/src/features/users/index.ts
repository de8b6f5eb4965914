export { findOrCreateUser } from './find-or-create-user.ts';
export { getUser } from './get-user.ts';
export { assignPhone, releasePhone } from './phones.ts';
export { registerUserRoutes } from './routes.ts';
