import { createContext, useContext } from 'react';
import type { User } from '../../core/api/account';
import type { Session } from '../../core/api/auth';

/** `expired` is a guest whose token the server refused. */
export type SessionStatus = 'guest' | 'signedIn' | 'expired';

interface SessionContextValue {
  status: SessionStatus;
  isSignedIn: boolean;
  /** Null for a guest, and until the account has loaded. */
  user: User | null;
  startSession(session: Session): Promise<void>;
  /** Removes the token, cached orders and receipts from the device. Works offline. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then clears the device as signOut does. */
  deleteAccount(): Promise<void>;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSession(): SessionContextValue {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession was called outside DataProvider');
  }
  return session;
}
