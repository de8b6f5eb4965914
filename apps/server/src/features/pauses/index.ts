export { registerPauseRoutes } from './console-routes.ts';
export { pauseFeature } from './pause-feature.ts';
export { detectRestore, pauseAfterRestore } from './restores.ts';
export { resumeFeature } from './resume-feature.ts';
