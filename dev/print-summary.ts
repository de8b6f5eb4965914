import { formatPhone } from '@wallet/domain';
import { DEMO_OPERATORS } from './demo/operators.ts';
import { DEMO_BUSINESS, DEMO_CASHIERS, DEMO_USERS } from './demo/users.ts';
import { SAMPLE_PASSWORD } from './sample-data/create-sample-operator.ts';
import { SAMPLE_PIN } from './sample-data/sample-pin.ts';
import type { Backend } from './start-backend.ts';

function listDemoAccounts(): string[] {
  const { tradeName } = DEMO_BUSINESS;
  return [
    ...DEMO_USERS.map(({ phone, username, fullName }) => {
      const description = username === 'rosa' ? `${fullName}, owner of ${tradeName}` : fullName;
      return `  ${formatPhone(phone)}  @${username.padEnd(7)} ${description}`;
    }),
    ...DEMO_CASHIERS.map(({ phone, name }) => `  ${formatPhone(phone)}  (no PIN) ${name}, cashier at ${tradeName}`),
  ];
}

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
      ...listDemoAccounts(),
      '',
      `Console operators, password ${SAMPLE_PASSWORD}. The simulator shows their authenticator codes.`,
      ...DEMO_OPERATORS.map(({ email, fullName }) => `  ${email.padEnd(25)} ${fullName}`),
      '',
      'Press Ctrl-C to stop.',
    ].join('\n'),
  );
}
