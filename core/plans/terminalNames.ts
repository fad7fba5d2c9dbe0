const TERMINAL_CODE =
  /(?:^|\bterminal |^concourse |^t(?=\d))(\d{1,2}[a-z]?|[a-z])$/;

function normalizeTerminalName(name: string): string {
  const words = name.toLowerCase().replace(/\s+/g, ' ').trim();
  return (
    words.match(TERMINAL_CODE)?.[1] ?? words.replace(/ ?\bterminal\b ?/, '')
  );
}

/** A plan's "Harvey Milk Terminal 1" is an airport record's "Terminal 1" or "T1". */
export function isSameTerminal(first: string, second: string): boolean {
  return normalizeTerminalName(first) === normalizeTerminalName(second);
}
