import { systemClock } from '../clock.ts';
import { createLogger } from '../create-logger.ts';
import { migrateDatabase } from '../database/migrate-database.ts';
import { pauseAfterRestore } from '../features/pauses/index.ts';
import { openDatabase } from './open-database.ts';

const database = await openDatabase();
// The backup can be older than this version of the server.
await migrateDatabase(String(process.env.DATABASE_URL), createLogger('error'));
await pauseAfterRestore({ database, clock: systemClock });
await database.destroy();

console.log('Lightning, on-chain, bank, ATM and tax payments are paused. Reconcile in the console, then resume them.');
