export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  /** The API's public origin, with no trailing slash. */
  publicUrl: string;
  /** The browser app's address, base path included. */
  appUrl: string;
  /** The console's address, base path included. */
  consoleUrl: string;
  smtpUrl: string;
  mailFrom: string;
  logLevel: string;
}
