import { create } from 'zustand';

const useSheetStore = create(() => ({ openCount: 0 }));

function changeOpenCount(delta: number): void {
  useSheetStore.setState(state => ({ openCount: state.openCount + delta }));
}

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(): () => void {
  changeOpenCount(1);
  return () => changeOpenCount(-1);
}

export function useIsSheetOpen(): boolean {
  return useSheetStore(state => state.openCount > 0);
}
