type ApiEvent =
  | { type: 'serverTime'; epochMs: number }
  | { type: 'unreachable' }
  | { type: 'unauthorized' };

export type ApiState = ReturnType<typeof createApiState>;

/** The session token and the event listeners of one PreboardApi. */
export function createApiState() {
  const listeners = new Set<(event: ApiEvent) => void>();
  let sessionToken: string | null = null;

  return {
    getToken: () => sessionToken,
    setToken(token: string | null): void {
      sessionToken = token;
    },
    /** Returns the unsubscribe function. */
    subscribe(listener: (event: ApiEvent) => void): () => void {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent(event: ApiEvent): void {
      listeners.forEach(listener => listener(event));
    },
  };
}
