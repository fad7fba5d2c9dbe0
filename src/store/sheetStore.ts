import type { ReactElement } from 'react';
import { create } from 'zustand';

interface HostedSheet {
  element: ReactElement;
  /** False while the sheet slides out. */
  isOpen: boolean;
  onClose(): void;
}

/** The sheets that SheetHost renders, by id. */
export const useSheetStore = create<Record<string, HostedSheet>>(() => ({}));

export function setSheet(id: string, sheet: HostedSheet): void {
  useSheetStore.setState({ [id]: sheet });
}

export function removeSheet(id: string): void {
  const sheets = { ...useSheetStore.getState() };
  delete sheets[id];
  useSheetStore.setState(sheets, true);
}

export function markSheetClosed(id: string): void {
  const sheet = useSheetStore.getState()[id];
  if (sheet) {
    setSheet(id, { ...sheet, isOpen: false });
  }
}
