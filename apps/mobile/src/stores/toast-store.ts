import { createStore } from 'zustand';

interface Toast {
  message: string;
  tone: 'success' | 'accent' | 'danger';
}

interface ToastState {
  toast: Toast | null;
  showToast: (message: string, tone?: Toast['tone']) => void;
  hideToast: () => void;
}

export function createToastStore() {
  return createStore<ToastState>()((set) => ({
    toast: null,
    showToast: (message, tone = 'success') => set({ toast: { message, tone } }),
    hideToast: () => set({ toast: null }),
  }));
}
