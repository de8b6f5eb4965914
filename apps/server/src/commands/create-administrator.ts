import { operatorRequestSchema } from '@wallet/api/console';
import { z } from 'zod';
import { systemClock } from '../clock.ts';
import { exitWithError } from '../exit-with-error.ts';
import { createAdministrator } from '../features/operators/index.ts';
import { openDatabase } from './open-database.ts';

const USAGE = 'Arguments: <email> <full name>. Set DATABASE_URL as for the server, which must have started once.';

const [email, ...nameWords] = process.argv.slice(2);
const input = operatorRequestSchema.omit({ role: true }).safeParse({ email, fullName: nameWords.join(' ') });
if (!input.success) {
  exitWithError(`${z.prettifyError(input.error)}\n\n${USAGE}`);
}

const database = await openDatabase();
const invitation = await createAdministrator({ database, clock: systemClock }, input.data).catch((error: Error) =>
  exitWithError(`${error.message}\n\n${USAGE}`),
);
console.log(
  `Send this path on the server to ${invitation.operator.fullName}. It works once, until ${invitation.expiresAt}.`,
);
console.log(`/console/activate#${invitation.activationToken}`);
await database.destroy();
