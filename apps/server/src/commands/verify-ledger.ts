import { createLogger } from '../create-logger.ts';
import { assertDatabaseReachable } from '../database/assert-database-reachable.ts';
import { createDatabase } from '../database/create-database.ts';
import { exitWithError } from '../exit-with-error.ts';
import { verifyLedger } from '../ledger/verify-ledger.ts';

const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl) {
  exitWithError(
    'Set DATABASE_URL to the database to verify. `npm run dev` prints the URL of the development database.',
  );
}

await assertDatabaseReachable(databaseUrl);
const database = createDatabase(databaseUrl, createLogger('error'));
const violations = await verifyLedger(database);
await database.destroy();

if (violations.length > 0) {
  exitWithError(['The ledger violates its invariants:', ...violations].join('\n  '));
}
console.log('The ledger satisfies every invariant.');
