import { createSecureContext } from 'node:tls';
import { parse as parseConnectionString } from 'pg-connection-string';
import { z } from 'zod';
import { LND_VARIABLES } from '../gateways/lnd/index.ts';
import { binaryKeySchema, keySchema, textFileSchema } from './variable-schemas.ts';

const LOCAL_HOSTS = ['', 'localhost', '127.0.0.1', '::1', '[::1]'];

function isVerifiedOrLocal(databaseUrl: string): boolean {
  const { host, sslmode } = parseConnectionString(databaseUrl);
  return sslmode === 'verify-full' || host === null || host.startsWith('/') || LOCAL_HOSTS.includes(host);
}

function isKeyPair(cert: string, key: string): boolean {
  try {
    createSecureContext({ cert, key });
    return true;
  } catch {
    return false;
  }
}

const httpsUrlSchema = z.string().pipe(z.url({ protocol: /^https$/, error: 'must be an https:// URL' }));

const portSchema = z.coerce.number().int().min(0).max(65_535);

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, { error: 'must start with postgresql://', abort: true })
      .refine(isVerifiedOrLocal, 'must have sslmode=verify-full for a database on another host'),
    PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
    HOST: z.string().default('0.0.0.0'),
    PORT: portSchema.default(4000),
    MONITORING_HOST: z.string().default('127.0.0.1'),
    MONITORING_PORT: portSchema.optional(),
    SHUTDOWN_DELAY_SECONDS: z.coerce.number().min(0).max(600).default(5),
    SHUTDOWN_TIMEOUT_SECONDS: z.coerce.number().positive().max(600).default(20),
    NODE_TLS_REJECT_UNAUTHORIZED: z
      .string()
      .refine((value) => value !== '0', 'must not be 0, which turns certificate checks off')
      .optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
    TLS_CERT_FILE: textFileSchema.optional(),
    TLS_KEY_FILE: textFileSchema.optional(),
    TLS_PROXY_ADDRESSES: z
      .string()
      .refine((list) => !/\/0\s*(,|$)/.test(list), 'must not contain a /0 range, which trusts every client')
      .transform((list) => list.split(',').map((address) => address.trim()))
      .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges')))
      .default([]),
    PIN_PEPPER: binaryKeySchema,
    ENCRYPTION_KEY: binaryKeySchema,
    HASH_KEY: binaryKeySchema,
    TREASURY_API_KEY: keySchema,
    HOURLY_NET_CONVERSION_LIMIT_CENTS: z.coerce.number().int().positive().default(100_000_000),
    REQUESTS_PER_MINUTE_PER_CALLER: z.coerce.number().int().positive().default(600),
    REQUESTS_PER_MINUTE_PER_IP: z.coerce.number().int().positive().default(6000),
    HOURLY_SIGN_IN_LIMIT_PER_IP: z.coerce.number().int().positive().default(100),
    HOURLY_LNURL_LIMIT_PER_IP: z.coerce.number().int().positive().default(3600),
    LIGHTNING_ADDRESS_DOMAIN: z.string().regex(z.regexes.domain, 'must be a domain name with no scheme, port or path'),
    SUPPORT_PHONE: z.string().regex(/^\+[1-9]\d{6,14}$/, 'must look like +50322001234'),
    SUPPORT_EMAIL: z.email(),
    RECORD_RETENTION_YEARS: z.coerce.number().int().min(1).max(100).default(15),
    PUSH_API_URL: httpsUrlSchema.default('https://exp.host'),
    PUSH_ACCESS_TOKEN: z.string(),
    SMTP_HOST: z.string(),
    SMTP_PORT: z.coerce.number().int().min(1).max(65_535).default(587),
    SMTP_USER: z.string(),
    SMTP_PASSWORD: z.string(),
    SMTP_CA_FILE: textFileSchema.optional(),
    SMS_FROM_ADDRESS: z.email(),
    SMS_ADDRESS_TEMPLATE: z.string().regex(/\{digits\}.*@./, 'must look like {digits}@sms.example.com'),
    BANK_API_URL: httpsUrlSchema,
    BANK_API_KEY: z.string(),
    BANK_CA_FILE: textFileSchema.optional(),
    TAX_API_URL: httpsUrlSchema,
    TAX_API_KEY: z.string(),
    TAX_CA_FILE: textFileSchema.optional(),
    ...LND_VARIABLES,
  })
  .refine(({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key }) => !cert || !key || isKeyPair(cert, key), {
    path: ['TLS_KEY_FILE'],
    error: 'must be the PEM private key of the certificate in TLS_CERT_FILE',
  });

/** Checks the rules that span variables. The schema would skip them while any other variable is invalid. */
function listCombinationErrors(variables: NodeJS.ProcessEnv): string[] {
  const { PROCESS_ROLE, TLS_CERT_FILE, TLS_KEY_FILE, TLS_PROXY_ADDRESSES, TREASURY_API_KEY } = variables;
  const errors = [];
  if (PROCESS_ROLE !== 'worker' && !(TLS_CERT_FILE && TLS_KEY_FILE) && !TLS_PROXY_ADDRESSES) {
    errors.push('TLS_CERT_FILE: is required together with TLS_KEY_FILE, unless TLS_PROXY_ADDRESSES is set');
  }
  for (const name of ['PIN_PEPPER', 'ENCRYPTION_KEY', 'HASH_KEY']) {
    if (TREASURY_API_KEY && TREASURY_API_KEY === variables[name]) {
      errors.push(`TREASURY_API_KEY: must differ from ${name}, because another system holds it`);
    }
  }
  return errors;
}

/** The production settings. A `*_FILE` variable is replaced with the file's content. */
export type Environment = z.infer<typeof environmentSchema>;

/** Validates `variables`. The result lists each missing or invalid one by name and quotes no value. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): { environment: Environment } | { errors: string[] } {
  const nonEmptyVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = environmentSchema.safeParse(nonEmptyVariables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  const schemaErrors = result.error?.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`) ?? [];
  const errors = [...schemaErrors, ...listCombinationErrors(variables)];
  return result.success && errors.length === 0 ? { environment: result.data } : { errors };
}
