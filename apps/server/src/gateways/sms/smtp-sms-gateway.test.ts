import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { inspect } from 'node:util';
import { generateTlsCertificate } from '@wallet/dev/fakes/tls-certificate.ts';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpSmsGateway } from './smtp-sms-gateway.ts';

const certificate = await generateTlsCertificate();
const MESSAGE = { phone: '+50370123456', text: '482917 is your code.' };

async function startSmtpServer(options) {
  const mails = [];
  const server = new SMTPServer({
    ...certificate,
    ...options,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) => done(null, { user: password === 'password' && username }),
    async onData(stream, session, done) {
      mails.push({
        to: session.envelope.rcptTo[0].address,
        isEncrypted: session.secure,
        content: await readText(stream),
      });
      done();
    },
  });
  // A client that rejects the certificate closes the socket, which the server reports as an error.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  const config = {
    host: '127.0.0.1',
    port: server.server.address().port,
    user: 'wallet',
    password: 'password',
    certificateAuthority: certificate.cert,
    fromAddress: 'wallet@example.com',
    addressTemplate: '+{digits}@sms.example.com',
  };
  return { mails, config };
}

it('mails the text over TLS to the templated address', async () => {
  const { mails, config } = await startSmtpServer();

  await createSmtpSmsGateway(config).sendMessage(MESSAGE);

  expect(mails).toEqual([
    { to: '+50370123456@sms.example.com', isEncrypted: true, content: expect.stringContaining(MESSAGE.text) },
  ]);
});

it('sends nothing to a server without TLS', async () => {
  const { mails, config } = await startSmtpServer({ disabledCommands: ['STARTTLS'], allowInsecureAuth: true });

  await expect(createSmtpSmsGateway(config).sendMessage(MESSAGE)).rejects.toMatchObject({ code: 'ETLS' });
  expect(mails).toEqual([]);
});

it('rejects an untrusted certificate', async () => {
  const { config } = await startSmtpServer();

  const gateway = createSmtpSmsGateway({ ...config, certificateAuthority: undefined });

  await expect(gateway.sendMessage(MESSAGE)).rejects.toThrow('self-signed certificate');
});

it('omits the phone number from the error for a refused recipient', async () => {
  const { config } = await startSmtpServer({
    onRcptTo: ({ address }, _session, done) => done(new Error(`${address} is unknown`)),
  });

  const errorText = await createSmtpSmsGateway(config).sendMessage(MESSAGE).catch(inspect);

  expect(errorText).toContain('+[digits]@sms.example.com is unknown');
  expect(errorText).not.toContain('70123456');
});

it('fails with a wrong password', async () => {
  const { config } = await startSmtpServer();

  await expect(createSmtpSmsGateway({ ...config, password: 'wrong' }).sendMessage(MESSAGE)).rejects.toMatchObject({
    code: 'EAUTH',
  });
});
