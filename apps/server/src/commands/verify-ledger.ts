import { exitWithError } from '../exit-with-error.ts';
import { verifyLedger } from '../ledger/verify-ledger.ts';
import { openDatabase } from './open-database.ts';

const database = await openDatabase();
const violations = await verifyLedger(database);
await database.destroy();

if (violations.length > 0) {
  exitWithError(['The ledger violates its invariants:', ...violations].join('\n  '));
}
console.log('The ledger satisfies every invariant.');
