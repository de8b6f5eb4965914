export { registerReviewRoutes } from './console-routes.ts';
