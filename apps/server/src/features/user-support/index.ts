export { registerUserSupportRoutes } from './console-routes.ts';
