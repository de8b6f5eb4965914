export { generateTotpSecret } from './credentials.ts';
export { createAdministrator } from './invitations.ts';
export { registerOperatorManagementRoutes } from './management-routes.ts';
export { registerOperatorSessionRoutes, registerOperatorSignInRoutes } from './session-routes.ts';
