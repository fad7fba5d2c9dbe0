import type { ReactElement, ReactNode } from 'react';
import { create } from 'zustand';

interface HostedSheet {
  /** The AnimatedSheet, which renders `content`. */
  element: ReactElement;
  content?: ReactNode;
  /** A preloaded sheet is mounted, empty and hidden. A closing one is sliding out. */
  status: 'preloaded' | 'open' | 'closing';
  onClose?(): void;
}

/** The sheets that SheetHost renders, by id. */
export const useSheetStore = create<Record<string, HostedSheet>>(() => ({}));

export function isSheetPreloaded(id: string): boolean {
  return useSheetStore.getState()[id]?.status === 'preloaded';
}

export function findPreloadedSheetId(): string | undefined {
  return Object.keys(useSheetStore.getState()).find(isSheetPreloaded);
}

export function setSheet(id: string, sheet: HostedSheet): void {
  useSheetStore.setState({ [id]: sheet });
}

export function removeSheet(id: string): void {
  const sheets = { ...useSheetStore.getState() };
  delete sheets[id];
  useSheetStore.setState(sheets, true);
}

/** Calls the `onClose` of an open sheet. */
export function requestSheetClose(id: string): void {
  const sheet = useSheetStore.getState()[id];
  if (sheet?.status === 'open') {
    sheet.onClose?.();
  }
}

export function markSheetClosing(id: string): void {
  const sheet = useSheetStore.getState()[id];
  if (sheet) {
    setSheet(id, { ...sheet, status: 'closing' });
  }
}
