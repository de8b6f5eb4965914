import { formatPhone } from '@wallet/domain';
import { DEMO_USERS } from './demo/users.ts';
import { SAMPLE_PIN } from './sample-data/sample-pin.ts';
import type { Backend } from './start-backend.ts';

export function printSummary(backend: Backend, clientUrls: Record<string, string> = {}): void {
  const urls = {
    ...clientUrls,
    API: backend.apiUrl,
    Simulator: backend.simulatorUrl,
    Database: backend.databaseUrl.replace(/(\/\/[^:/]*):[^/]*@/, '$1:<password>@'),
  };
  console.log(
    [
      '',
      ...Object.entries(urls).map(([label, url]) => `${`${label}:`.padEnd(11)} ${url}`),
      '',
      `Demo accounts, PIN ${SAMPLE_PIN}. Sign-in codes appear below and in the simulator.`,
      ...DEMO_USERS.map((user) => `  ${formatPhone(user.phone)}  @${user.username.padEnd(7)} ${user.fullName}`),
      '',
      'Press Ctrl-C to stop.',
    ].join('\n'),
  );
}
