import { phoneSchema, taxIdSchema } from '@wallet/api/schemas';
import { z } from 'zod';
import { systemClock } from '../clock.ts';
import { binaryKeySchema } from '../config/variable-schemas.ts';
import { exitWithError } from '../exit-with-error.ts';
import { verifyBusiness } from '../features/businesses/index.ts';
import { openDatabase } from './open-database.ts';

const USAGE = 'Arguments: <ownerPhone> <taxId>. Set DATABASE_URL and HASH_KEY as for the server.';

const inputSchema = z.object({ ownerPhone: phoneSchema, taxId: taxIdSchema, HASH_KEY: binaryKeySchema });

const [ownerPhone, taxId] = process.argv.slice(2);
const input = inputSchema.safeParse({ ownerPhone, taxId, HASH_KEY: process.env.HASH_KEY });
if (!input.success) {
  exitWithError(`${z.prettifyError(input.error)}\n\n${USAGE}`);
}

const database = await openDatabase();
const context = { database, clock: systemClock, config: { hashKey: input.data.HASH_KEY } };
const legalName = await verifyBusiness(context, input.data).catch((error: Error) => exitWithError(error.message));
console.log(`Verified: ${legalName}`);
await database.destroy();
