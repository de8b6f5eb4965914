import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import type { BackgroundWork } from '../../jobs/background-work.ts';

export const INVOICE_WORK: BackgroundWork = {};
export function registerInvoiceRoutes(_server: Server, _context: Context): void {}
