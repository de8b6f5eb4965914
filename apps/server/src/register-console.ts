import { CONSOLE_API_PATH } from '@wallet/api/console';
import type { Context } from './context.ts';
import { registerAuditRoutes } from './features/audit/index.ts';
import {
  registerOperatorManagementRoutes,
  registerOperatorSessionRoutes,
  registerOperatorSignInRoutes,
} from './features/operators/index.ts';
import { registerPauseRoutes } from './features/pauses/index.ts';
import { registerReconciliationRoutes } from './features/reconciliation/index.ts';
import { registerTreasuryConsoleRoutes } from './features/treasury/index.ts';
import type { Server } from './http/server.ts';

/** Adds the API of the operator console. The paths in its route files are relative to `CONSOLE_API_PATH`. */
export async function registerConsole(rootServer: Server, context: Context): Promise<void> {
  await rootServer.register(
    (server: Server, _options, done) => {
      registerAuditRoutes(server, context);
      registerOperatorManagementRoutes(server, context);
      registerOperatorSessionRoutes(server, context);
      registerOperatorSignInRoutes(server, context);
      registerPauseRoutes(server, context);
      registerReconciliationRoutes(server, context);
      registerTreasuryConsoleRoutes(server, context);
      done();
    },
    { prefix: CONSOLE_API_PATH },
  );
}
