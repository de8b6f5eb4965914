import { z } from 'zod';
import type { SendRequest } from '../client/send-request.ts';
import { atmSchema, type AtmSite, atmSiteSchema } from '../schemas/atms.ts';
import { type Page, timestampSchema } from '../schemas/common.ts';
import { normalizeLine, type PageQuery } from './common.ts';

const lineSchema = z.string().overwrite(normalizeLine);

export const atmRequestSchema = atmSiteSchema.extend({
  name: lineSchema.pipe(atmSiteSchema.shape.name),
  address: lineSchema.pipe(atmSiteSchema.shape.address),
});

export const fleetAtmSchema = atmSchema.extend({
  hasCredential: z.boolean().describe('Users see only the machines that have one'),
  lastHeartbeatAt: timestampSchema.nullable(),
});
export type FleetAtm = z.infer<typeof fleetAtmSchema>;

export const atmCredentialSchema = z.object({ credential: z.string().describe('Shown once') });
export type AtmCredential = z.infer<typeof atmCredentialSchema>;

export const atmFileSchema = z.object({ fileBase64: z.base64().describe('The bytes of the CSV file, not decoded') });
export type AtmFile = z.infer<typeof atmFileSchema>;

const atmImportRowSchema = z.object({
  rowNumber: z.int().describe('As a spreadsheet numbers it'),
  name: z.string(),
  action: z.enum(['create', 'update', 'unchanged', 'invalid']).describe('A row updates the ATM with its name'),
  site: atmSiteSchema.nullable().describe('Null if the row is invalid'),
  errors: z.array(z.object({ column: z.string().nullable().describe('As the file names it'), message: z.string() })),
});
export type AtmImportRow = z.infer<typeof atmImportRowSchema>;

export const atmImportSchema = z.object({ rows: z.array(atmImportRowSchema) });
export type AtmImport = z.infer<typeof atmImportSchema>;

/** For the role `administrator`. */
export interface AtmFleetClient {
  /** By name. */
  listAtms: (query?: PageQuery) => Promise<Page<FleetAtm>>;
  createAtm: (body: AtmSite) => Promise<FleetAtm>;
  updateAtm: (id: string, body: AtmSite) => Promise<FleetAtm>;
  /** Replaces the machine's previous credential. */
  issueAtmCredential: (id: string) => Promise<AtmCredential>;
  revokeAtmCredential: (id: string) => Promise<void>;
  /** The columns are name, address, lat, lng, hours and optionally cashAvailable, in English or Spanish. */
  previewAtmImport: (body: AtmFile) => Promise<AtmImport>;
  /** Fails with `csv_invalid_rows`, and changes nothing, if any row is invalid. */
  importAtms: (body: AtmFile) => Promise<AtmImport>;
}

export function createAtmFleetClient(sendRequest: SendRequest): AtmFleetClient {
  return {
    listAtms: (query) => sendRequest('GET', '/atms', { query }),
    createAtm: (body) => sendRequest('POST', '/atms', { body }),
    updateAtm: (id, body) => sendRequest('PUT', `/atms/${id}`, { body }),
    issueAtmCredential: (id) => sendRequest('POST', `/atms/${id}/credential`),
    revokeAtmCredential: (id) => sendRequest('DELETE', `/atms/${id}/credential`),
    previewAtmImport: (body) => sendRequest('POST', '/atm-imports/preview', { body }),
    importAtms: (body) => sendRequest('POST', '/atm-imports', { body }),
  };
}
