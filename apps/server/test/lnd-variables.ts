import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { generateTlsCertificate } from '@wallet/dev/fakes/tls-certificate.ts';
import { afterAll } from 'vitest';

const directory = await mkdtemp(path.join(tmpdir(), 'lnd-credentials-'));
afterAll(() => rm(directory, { recursive: true }));

/** Valid production settings for a node on loopback that is not running. Nothing can listen on port 0. */
export const LND_TEST_VARIABLES = {
  BITCOIN_NETWORK: 'regtest',
  LND_ADDRESS: '127.0.0.1:0',
  LND_TLS_CERT_FILE: path.join(directory, 'tls.cert'),
  LND_MACAROON_FILE: path.join(directory, 'wallet.macaroon'),
};

await writeFile(LND_TEST_VARIABLES.LND_TLS_CERT_FILE, (await generateTlsCertificate()).cert);
await writeFile(LND_TEST_VARIABLES.LND_MACAROON_FILE, randomBytes(32));
