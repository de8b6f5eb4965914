import { randomBytes } from 'node:crypto';
import { generateTlsCertificate } from '@wallet/dev/fakes/tls-certificate.ts';
import { expect, it, onTestFinished } from 'vitest';
import { startLndNetwork } from '../../../../test/lnd-network.ts';
import { createLndGateway } from '../index.ts';

const network = await startLndNetwork();

it.each([
  ['another network', async () => ({ network: 'mainnet' })],
  ['a wrong macaroon', async () => ({ macaroon: randomBytes(32) })],
  ['another certificate', async () => ({ tlsCertificate: (await generateTlsCertificate()).cert })],
])('is unavailable with %s', async (_name, buildOverrides) => {
  const otherGateway = createLndGateway({ ...network.getSettings(), ...(await buildOverrides()) });
  onTestFinished(otherGateway.close);

  await expect(otherGateway.createAddress()).rejects.toMatchObject({ code: 'bitcoin_unavailable' });
});
