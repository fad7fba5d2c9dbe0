import type { ReactElement, ReactNode } from 'react';
import { create } from 'zustand';

interface HostedSheet {
  /** The AnimatedSheet, which renders `content`. */
  element: ReactElement;
  isTall: boolean;
  content?: ReactNode;
  /** A preloaded sheet is mounted, empty and hidden. A closing one is sliding out. */
  status: 'preloaded' | 'open' | 'closing';
  onClose?(): void;
}

type HostedSheets = Record<string, HostedSheet>;

/** The sheets that SheetHost renders, by id. */
export const useSheetStore = create<HostedSheets>(() => ({}));

export function isSheetPreloaded(id: string): boolean {
  return useSheetStore.getState()[id]?.status === 'preloaded';
}

export function hasOpenSheet(sheets: HostedSheets): boolean {
  return Object.values(sheets).some(sheet => sheet.status === 'open');
}

export function findPreloadedSheetId(
  sheets: HostedSheets,
  isTall: boolean,
): string | undefined {
  return Object.keys(sheets).find(
    id => sheets[id]?.status === 'preloaded' && sheets[id].isTall === isTall,
  );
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
