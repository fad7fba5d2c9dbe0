import { create } from 'zustand';

const TOAST_DURATIONS_MS = { success: 4_000, error: 8_000 };

interface Toast {
  tone: 'success' | 'error';
  message: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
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

export function showErrorToast(error: Error): void {
  showToast(error.message, 'error');
}
