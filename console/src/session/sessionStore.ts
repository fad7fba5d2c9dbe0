import { create } from 'zustand';
import { persist } from 'zustand/middleware';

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
    { name: 'preboard.console.session', version: 1 },
  ),
);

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
