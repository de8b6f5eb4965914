export { registerAuditRoutes } from './console-routes.ts';
export { executeAudited, recordRead } from './execute-audited.ts';
export { type Actor, COMMAND_ACTOR, recordAuditEvent } from './record-audit-event.ts';
