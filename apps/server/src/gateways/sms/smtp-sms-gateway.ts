import { createTransport } from 'nodemailer';
import type { SmsGateway } from './sms-gateway.ts';

const IMPLICIT_TLS_PORT = 465;
const TIMEOUT_MS = 10_000;

interface SmtpSmsConfig {
  host: string;
  port: number;
  user: string;
  password: string;
  /** A PEM certificate to trust instead of the system's certificate authorities. */
  certificateAuthority?: string;
  fromAddress: string;
  /** The recipient address, in which `{digits}` is the E.164 number without its plus sign. */
  addressTemplate: string;
}

/** An SMTP error response quotes the recipient and can quote the text, so phone numbers and codes are masked. */
function throwMaskedError({ message, code }: NodeJS.ErrnoException): never {
  throw Object.assign(new Error(message.replace(/\d{6,}/g, '[digits]')), { code });
}

/** Sends SMS messages through a mail-to-SMS gateway. Sends nothing unless TLS succeeds with a valid certificate. */
export function createSmtpSmsGateway(config: SmtpSmsConfig): SmsGateway {
  const transport = createTransport({
    host: config.host,
    port: config.port,
    secure: config.port === IMPLICIT_TLS_PORT,
    requireTLS: true,
    tls: { ca: config.certificateAuthority },
    auth: { user: config.user, pass: config.password },
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async sendMessage({ phone, text }) {
      const to = config.addressTemplate.replace('{digits}', phone.slice(1));
      await transport.sendMail({ from: config.fromAddress, to, text }).catch(throwMaskedError);
    },
  };
}
