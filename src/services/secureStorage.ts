/** Holds the session token: the keychain on a phone. */
export interface SecureStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
