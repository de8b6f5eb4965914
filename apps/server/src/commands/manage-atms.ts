import { atmReportSchema, atmSiteSchema, idSchema } from '@wallet/api/schemas';
import { z } from 'zod';
import { issueAtmCredential, revokeAtmCredential } from '../auth/atm-credentials.ts';
import { systemClock } from '../clock.ts';
import { createLogger } from '../create-logger.ts';
import type { Database } from '../database/create-database.ts';
import { exitWithError } from '../exit-with-error.ts';
import {
  createAtm,
  listAtmFleet,
  listRefusedReports,
  listUnreportedClaims,
  reportClaim,
} from '../features/atms/index.ts';
import { openDatabase } from './open-database.ts';

const USAGE = `Commands:
  list
  create <name> <address> <lat> <lng> <hours>
  issue <atmId>
  revoke <atmId>
  claims
  report <atmId> <claimId> <usdCents>`;

const atmSelectorSchema = z.object({ atmId: idSchema });
const reportSchema = atmReportSchema.extend({ atmId: idSchema, claimId: idSchema });

/** `Number` alone would read an empty argument as 0. */
function parseNumber(text = ''): number {
  return text.trim() === '' ? NaN : Number(text);
}

async function runCommand(database: Database, [command, ...values]: string[]): Promise<void> {
  const context = { database, clock: systemClock, logger: createLogger('silent') };
  switch (command) {
    case 'list':
      return console.table(await listAtmFleet(database), [
        'id',
        'name',
        'hasCredential',
        'cashAvailable',
        'lastHeartbeatAt',
      ]);
    case 'create': {
      const [name, address, lat, lng, hours] = values;
      const site = atmSiteSchema.parse({ name, address, lat: parseNumber(lat), lng: parseNumber(lng), hours });
      return console.log(await createAtm(database, site));
    }
    case 'issue':
      return console.log(await issueAtmCredential(database, atmSelectorSchema.parse({ atmId: values[0] }).atmId));
    case 'revoke':
      await revokeAtmCredential(database, atmSelectorSchema.parse({ atmId: values[0] }).atmId);
      return console.log('The credential is revoked.');
    case 'claims':
      console.log('Claims without a report:');
      console.table(await listUnreportedClaims(context));
      console.log('Refused reports:');
      return console.table(await listRefusedReports(database));
    case 'report': {
      const [atmId, claimId, usdCents] = values;
      const report = reportSchema.parse({ atmId, claimId, usdCents: parseNumber(usdCents) });
      return console.log(await reportClaim(context, report));
    }
    default:
      exitWithError(USAGE);
  }
}

const database = await openDatabase();
await runCommand(database, process.argv.slice(2)).catch((error: Error) =>
  exitWithError(error instanceof z.ZodError ? `${z.prettifyError(error)}\n\n${USAGE}` : error.message),
);
await database.destroy();
