import { create } from 'zustand';

/** The open modal dialogs, topmost last. */
export const useDialogStack = create<{ dialogs: HTMLDialogElement[] }>(() => ({
  dialogs: [],
}));

export function pushDialog(dialog: HTMLDialogElement): void {
  useDialogStack.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
}

export function removeDialog(dialog: HTMLDialogElement): void {
  useDialogStack.setState(({ dialogs }) => ({
    dialogs: dialogs.filter(openDialog => openDialog !== dialog),
  }));
}
