/** Holds one token: in the keychain on a phone. */
export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** Holds the session token. */
export interface SecureStorage extends TokenStorage {
  /** A signed-out token, until the server has revoked it. No session is ever restored from it. */
  pendingRevocation: TokenStorage;
}
