import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  tone: 'success' | 'info' | 'danger';
}

export interface ToastState {
  toast: Toast | null;
  showToast(message: string, tone?: Toast['tone']): void;
  dismissToast(): void;
}

type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (message, tone = 'success') => set({ toast: { message, tone } }),
    dismissToast: () => set({ toast: null }),
  }));
}
