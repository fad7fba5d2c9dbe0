import { create } from 'zustand';

const TOAST_DURATIONS_MS = { success: 4_000, error: 8_000 };

interface Toast {
  tone: 'success' | 'error';
  message: string;
}

interface ToastState {
  toast: Toast | null;
  screenReaderMessage: string;
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  screenReaderMessage: '',
}));

let dismissTimer: number | undefined;

export function showToast(
  message: string,
  tone: Toast['tone'] = 'success',
): void {
  useToastStore.setState({ toast: { tone, message } });
  window.clearTimeout(dismissTimer);
  dismissTimer = window.setTimeout(
    () => useToastStore.setState({ toast: null }),
    TOAST_DURATIONS_MS[tone],
  );
}

/** For a change that is plain to see, and needs no toast. */
export function announceToScreenReader(screenReaderMessage: string): void {
  useToastStore.setState({ screenReaderMessage });
}

export function showErrorToast(error: Error): void {
  showToast(error.message, 'error');
}
