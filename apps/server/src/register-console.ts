import { CONSOLE_API_PATH } from '@wallet/api/console';
import type { Context } from './context.ts';
import { registerAtmImportRoutes } from './features/atm-import/index.ts';
import { registerAtmFleetRoutes } from './features/atms/index.ts';
import { registerAuditRoutes } from './features/audit/index.ts';
import { registerDeletionCaseRoutes } from './features/deletion/index.ts';
import {
  registerOperatorManagementRoutes,
  registerOperatorSessionRoutes,
  registerOperatorSignInRoutes,
} from './features/operators/index.ts';
import { registerOverduePaymentRoutes, registerRefusedReportRoutes } from './features/overdue-payments/index.ts';
import { registerPartialInvoiceRoutes } from './features/partial-invoices/index.ts';
import { registerPauseRoutes } from './features/pauses/index.ts';
import { registerReconciliationRoutes } from './features/reconciliation/index.ts';
import { registerReviewRoutes } from './features/reviews/index.ts';
import { registerTreasuryConsoleRoutes } from './features/treasury/index.ts';
import { registerUserSupportRoutes } from './features/user-support/index.ts';
import type { Server } from './http/server.ts';

/** Adds the API of the operator console. The paths in its route files are relative to `CONSOLE_API_PATH`. */
export async function registerConsole(rootServer: Server, context: Context): Promise<void> {
  await rootServer.register(
    (server: Server, _options, done) => {
      registerAtmFleetRoutes(server, context);
      registerAtmImportRoutes(server, context);
      registerAuditRoutes(server, context);
      registerDeletionCaseRoutes(server, context);
      registerOperatorManagementRoutes(server, context);
      registerOperatorSessionRoutes(server, context);
      registerOperatorSignInRoutes(server, context);
      registerOverduePaymentRoutes(server, context);
      registerPartialInvoiceRoutes(server, context);
      registerPauseRoutes(server, context);
      registerReconciliationRoutes(server, context);
      registerRefusedReportRoutes(server, context);
      registerReviewRoutes(server, context);
      registerTreasuryConsoleRoutes(server, context);
      registerUserSupportRoutes(server, context);
      done();
    },
    { prefix: CONSOLE_API_PATH },
  );
}
