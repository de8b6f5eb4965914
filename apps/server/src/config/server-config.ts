/** The settings that `createServer` and the use cases read. Each gateway has its own configuration type. */
export interface ServerConfig {
  /** Mixed into every PIN hash. */
  pinPepper: Buffer;
  /** The AES-256 key for data at rest. */
  encryptionKey: Buffer;
  /** The HMAC key for values that have too little entropy for a plain hash. */
  hashKey: Buffer;
  treasuryApiKey: string;
  hourlyNetConversionLimitCents: number;
  /** The limit for one user, ATM, operator or treasury client, in each process. */
  requestsPerMinutePerCaller: number;
  /** The limit for the public routes together, in each process. */
  requestsPerMinutePerIp: number;
  /** The limit for code requests, and separately for code checks. */
  hourlySignInLimitPerIp: number;
  /** The limit for both public routes of Lightning addresses together. */
  hourlyLnurlLimitPerIp: number;
  /** The origin at which outside wallets reach those routes. Its host is the domain of every address. */
  lightningAddressUrl: URL;
  supportContact: { phone: string; email: string };
  /** How long the identity behind an erased user's financial records is kept. */
  recordRetentionYears: number;
  /** Addresses or CIDR ranges of proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** Null if a proxy terminates TLS. */
  tls: { cert: string; key: string } | null;
}
