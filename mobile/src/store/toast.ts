import { createStore } from 'zustand/vanilla';

import { getErrorMessage } from '@/lib/api/failures';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const toastStore = createStore<Toast | null>(() => null);

export function showToast(toast: Toast): void {
  toastStore.setState(toast, true);
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error) });
}

export function hideToast(): void {
  toastStore.setState(null, true);
}
