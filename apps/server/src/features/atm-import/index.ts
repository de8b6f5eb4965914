export { registerAtmImportRoutes } from './console-routes.ts';
