import { atmFileSchema, atmImportSchema, MAX_ATM_FILE_BYTES } from '@wallet/api/console';
import { getOperator } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import { getRequestLanguage } from '../../http/request-language.ts';
import type { Server } from '../../http/server.ts';
import { importAtms, previewAtmImport } from './import-atms.ts';

/** Base64 adds a third. */
const BODY_LIMIT_BYTES = 2 * MAX_ATM_FILE_BYTES;

export function registerAtmImportRoutes(server: Server, context: Context): void {
  server.post('/atm-imports/preview', {
    config: { roles: ['administrator'] },
    bodyLimit: BODY_LIMIT_BYTES,
    schema: { summary: 'Check a CSV file of ATMs', body: atmFileSchema, response: { 200: atmImportSchema } },
    handler: (request) => previewAtmImport(context, request.body, getRequestLanguage(request)),
  });

  server.post('/atm-imports', {
    config: { roles: ['administrator'] },
    bodyLimit: BODY_LIMIT_BYTES,
    schema: { summary: 'Import a CSV file of ATMs', body: atmFileSchema, response: { 200: atmImportSchema } },
    handler: (request) => importAtms(context, getOperator(request), request.body, getRequestLanguage(request)),
  });
}
