let offsetMs = 0;

export function setServerTime(serverTime: number): void {
  offsetMs = serverTime - Date.now();
}

/** Epoch milliseconds on the server's clock, whatever the tablet's clock says. */
export function getNow(): number {
  return Date.now() + offsetMs;
}
