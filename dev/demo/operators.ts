import type { OperatorRequest } from '@wallet/api/console';
import type { Context } from '@wallet/server/context.ts';
import { createSampleOperator } from '../sample-data/create-sample-operator.ts';

export const DEMO_OPERATORS: OperatorRequest[] = [
  { email: 'support@wallet.example', fullName: 'Marta Rivas', role: 'supportOperator' },
  { email: 'support2@wallet.example', fullName: 'Óscar Menjívar', role: 'supportOperator' },
  { email: 'treasury@wallet.example', fullName: 'Lucía Portillo', role: 'treasuryOperator' },
  { email: 'treasury2@wallet.example', fullName: 'Mario Escobar', role: 'treasuryOperator' },
  { email: 'admin@wallet.example', fullName: 'Gabriela Ayala', role: 'administrator' },
  { email: 'admin2@wallet.example', fullName: 'Ernesto Guzmán', role: 'administrator' },
];

/** Creates the demo operators that the database lacks. */
export async function createDemoOperators(context: Context): Promise<void> {
  const rows = await context.database.selectFrom('operators').select('email').execute();
  const missingOperators = DEMO_OPERATORS.filter(({ email }) => !rows.some((row) => row.email === email));
  await Promise.all(missingOperators.map((operator) => createSampleOperator(context, operator)));
}
