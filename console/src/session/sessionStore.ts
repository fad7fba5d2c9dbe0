import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const STORAGE_KEY = 'preboard.console.session';

interface StaffSession {
  token: string;
  email: string;
}

interface SessionState {
  session: StaffSession | null;
  /** True when the server ended the session, so that Sign-in can say so. */
  hasExpired: boolean;
  lastRestaurantId: string | null;
}

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({
      session: null,
      hasExpired: false,
      lastRestaurantId: null,
    }),
    { name: STORAGE_KEY, version: 1 },
  ),
);

// Signing in or out in one tab applies to the others.
window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) {
    void useSessionStore.persist.rehydrate();
  }
});

export function startSession(session: StaffSession): void {
  useSessionStore.setState({ session, hasExpired: false });
}

export function endSession(): void {
  useSessionStore.setState({ session: null, hasExpired: false });
}

export function expireSession(): void {
  if (useSessionStore.getState().session) {
    useSessionStore.setState({ session: null, hasExpired: true });
  }
}

export function setLastRestaurantId(lastRestaurantId: string): void {
  useSessionStore.setState({ lastRestaurantId });
}
