export { registerDeviceRoutes } from './routes.ts';
