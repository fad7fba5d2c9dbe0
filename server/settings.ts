export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  /** The API's public origin, with no trailing slash. */
  publicUrl: string;
  /** The browser app's address, base path included. Its hostname is the passkeys' relying party id. */
  appUrl: string;
  /** The console's address, base path included. */
  consoleUrl: string;
  /** Holds the built web clients in app/, console/ and pay/. Null serves none. */
  clientsDirectory: string | null;
  smtpUrl: string;
  mailFrom: string;
  logLevel: string;
  /** The HMAC key for stored sign-in codes. */
  signInCodeSecret: string;
  corsOrigins: string[];
  /** IP addresses or CIDR ranges whose X-Forwarded-For header is used. */
  trustedProxies: string[];
  /** Each is per minute, summed over all servers. */
  rateLimits: {
    requestsPerIp: number;
    requestsPerUser: number;
    signInsPerIp: number;
  };
  /** Each is "TEAMID.bundle.identifier". */
  appleAppIds: string[];
  androidApp: {
    packageName: string;
    /** SHA-256, as colon-separated uppercase hex. */
    certificateFingerprints: string[];
  } | null;
}
