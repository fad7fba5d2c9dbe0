export interface ConnectivityService {
  /** Reports whether the device can reach our server. Returns the unsubscribe function. */
  subscribe(listener: (isReachable: boolean) => void): () => void;
}
