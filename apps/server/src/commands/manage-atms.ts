import { atmRequestSchema } from '@wallet/api/console';
import { idSchema } from '@wallet/api/schemas';
import { z } from 'zod';
import { systemClock } from '../clock.ts';
import type { Database } from '../database/create-database.ts';
import { exitWithError } from '../exit-with-error.ts';
import { addAtm, issueCredential, listAtmRecords, revokeCredential } from '../features/atms/index.ts';
import { COMMAND_ACTOR } from '../features/audit/index.ts';
import { openDatabase } from './open-database.ts';

const USAGE = `Commands:
  list
  create <name> <address> <lat> <lng> <hours>
  issue <atmId>
  revoke <atmId>

Two operators resolve claims without a report, and refused reports, in the console.`;

const atmSelectorSchema = z.object({ atmId: idSchema });

/** `Number` alone would read an empty argument as 0. */
function parseNumber(text = ''): number {
  return text.trim() === '' ? NaN : Number(text);
}

async function runCommand(database: Database, [command, ...values]: string[]): Promise<void> {
  const context = { database, clock: systemClock };
  switch (command) {
    case 'list':
      return console.table(await listAtmRecords(database), [
        'id',
        'name',
        'hasCredential',
        'cashAvailable',
        'lastHeartbeatAt',
      ]);
    case 'create': {
      const [name, address, lat, lng, hours] = values;
      const site = atmRequestSchema.parse({ name, address, lat: parseNumber(lat), lng: parseNumber(lng), hours });
      return console.log((await addAtm(context, COMMAND_ACTOR, site)).id);
    }
    case 'issue': {
      const { atmId } = atmSelectorSchema.parse({ atmId: values[0] });
      return console.log(await issueCredential(context, COMMAND_ACTOR, atmId));
    }
    case 'revoke':
      await revokeCredential(context, COMMAND_ACTOR, atmSelectorSchema.parse({ atmId: values[0] }).atmId);
      return console.log('The credential is revoked.');
    default:
      exitWithError(USAGE);
  }
}

const database = await openDatabase();
await runCommand(database, process.argv.slice(2)).catch((error: Error) =>
  exitWithError(error instanceof z.ZodError ? `${z.prettifyError(error)}\n\n${USAGE}` : error.message),
);
await database.destroy();
